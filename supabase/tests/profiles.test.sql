begin;
\ir support/members.psql
select no_plan();

call pg_temp.add_members('first', 'second');

update auth.users set encrypted_password = 'hash' where id = pg_temp.id('first');
select is((select encrypted_password from auth.users where id = pg_temp.id('first')), '', 'a password is blanked');

call pg_temp.act_as('first');
select results_eq('select id, display_name, role::text from profiles',
  $$ values (pg_temp.id('first'), null::text, 'pharmacist') $$, 'a new member sees one profile: their own');

select throws_ok($$ update profiles set role = 'admin' $$, '42501', null, 'a member cannot change their role');
select throws_ok($$ update profiles set requested_role = 'admin' $$, '23514', null, 'nor ask to be an admin');
select throws_ok($$ insert into profiles (id) values (gen_random_uuid()) $$, '42501', null, 'nor add a profile');
select throws_ok('delete from profiles', '42501', null, 'nor delete one');
select throws_ok($$ update profiles set display_name = '  ' $$, '23514', null, 'a blank name is refused');
select throws_ok($$ update profiles set display_name = repeat('가', 41) $$, '23514', null, 'a long name is refused');

update profiles set display_name = 'Changed', requested_role = 'advisor', deletion_requested_at = '2000-01-01';
select is(deletion_requested_at, now()::timestamptz(3), 'the server stamps a deletion request') from profiles;
update profiles set deletion_requested_at = null;
select is(deletion_requested_at, now()::timestamptz(3), 'and keeps the first stamp') from profiles;

reset role;
select is((select display_name from profiles where id = pg_temp.id('second')), null, 'others are untouched');
select is((select due_at from admin.deletion_requests where email = 'first@pgtap.example'),
  now()::timestamptz(3) + interval '30 days', 'the admin sees when the request is due');

select * from finish();
rollback;
