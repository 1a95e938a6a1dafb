begin;
\ir support/members.psql
select no_plan();

call pg_temp.add_members('first', 'second');

create function pg_temp.passed(who text, calls int) returns int language sql as $$
  select count(*) filter (where take_count_turn(pg_temp.id(who), 30))::int from generate_series(1, calls)
$$;

select is(pg_temp.passed('first', 100), 30, 'of 100 calls in a minute, 30 pass');
select is(pg_temp.passed('second', 1), 1, 'each member has a limit of their own');

update private.count_turns
set taken_at = array_fill(now() - interval '59 seconds', array[20]) || array_fill(now() - interval '61 seconds', array[10])
where user_id = pg_temp.id('first');
select is(pg_temp.passed('first', 100), 10, 'only turns more than a minute old are given again');
select is(cardinality(taken_at), 30, 'older turns are not kept') from private.count_turns where user_id = pg_temp.id('first');

call pg_temp.act_as('first');
select throws_ok($$ select take_count_turn(pg_temp.id('second'), 30) $$, '42501', null, 'a member cannot spend turns directly');
select throws_ok('delete from private.count_turns', '42501', null, 'nor clear them');
reset role;
select ok(not has_function_privilege('anon', 'take_count_turn(uuid, int)', 'execute'), 'nor can a visitor');
select ok(has_function_privilege('service_role', 'take_count_turn(uuid, int)', 'execute'), 'the function can');

create temp table leaver as select pg_temp.id('first') as id;
delete from auth.users where id = (select id from leaver);
select is_empty('select from private.count_turns join leaver on id = user_id', 'turns go with a deleted account');

select * from finish();
rollback;
