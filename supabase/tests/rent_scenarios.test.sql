begin;
\ir support/members.psql
select no_plan();

call pg_temp.add_members('owner', 'other');
call pg_temp.act_as('owner');
insert into rent_scenarios (id, user_id, name, rent, source_id, updated_at)
values (pg_temp.id('site'), pg_temp.id('owner'), 'Site', 1e11, gen_random_uuid(), now() - interval '1 hour');
select is(rent, 100000000000, 'an amount of 10^11 and an unknown source are stored') from rent_scenarios;

update rent_scenarios set name = 'Earlier', updated_at = now() - interval '2 hours';
select is(name, 'Site', 'an earlier edit loses') from rent_scenarios;
update rent_scenarios set deleted_at = now(), updated_at = now() - interval '1 minute';
update rent_scenarios set deleted_at = null, updated_at = now() - interval '2 minutes';
select isnt(deleted_at, null, 'a later deletion wins, and an earlier edit does not undo it') from rent_scenarios;

select throws_ok($$ update rent_scenarios set updated_at = now() + interval '6 minutes' $$, '22008', null,
  'a stamp from the future is refused');
select throws_ok(format('update rent_scenarios set %s, updated_at = now()', change), '23514', null, change || ' is refused')
from (
  select amount || ' = ' || value
  from unnest('{rx_revenue,otc_revenue,rent,maintenance,deposit,key_money,loan_amount,labor,other}'::text[]) amount,
    unnest('{-1,100000000001}'::text[]) value
  union all
  values ('margin_pct = 100.1'), ('loan_rate_pct = -1'), ('amort_months = 241'), ($$name = ' '$$), ($$name = repeat('가', 61)$$)
) changes (change);
select throws_ok($$ update rent_scenarios set user_id = pg_temp.id('other'), updated_at = now() $$, '42501', null,
  'a row cannot be handed to another member');
select throws_ok('delete from rent_scenarios', '42501', null, 'a deletion mark cannot be removed');

call pg_temp.act_as('other');
select is_empty('select * from rent_scenarios', 'another member reads nothing');
select is_empty($$ update rent_scenarios set name = 'Mine', updated_at = now() returning id $$, 'and changes nothing');
select throws_ok($$ insert into rent_scenarios (id, user_id, name) values (gen_random_uuid(), pg_temp.id('owner'), 'Planted') $$,
  '42501', null, 'and adds nothing to the owner''s list');
select throws_ok($$
  insert into rent_scenarios (id, user_id, name, updated_at) values (pg_temp.id('site'), pg_temp.id('other'), 'Mine', '2000-01-01')
  on conflict (id) do update set updated_at = excluded.updated_at returning *
$$, '42501', null, 'and does not get the row back from a losing upsert');

select * from finish();
rollback;
