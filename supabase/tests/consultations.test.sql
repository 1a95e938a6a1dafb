begin;
\ir support/members.psql
select no_plan();

call pg_temp.add_members('member', 'advisor', 'successor', 'stranger');
update profiles set display_name = name, role = given::member_role
from (values ('member', 'pharmacist'), ('advisor', 'advisor'), ('successor', 'advisor')) people (name, given)
where id = pg_temp.id(name);
insert into rent_scenarios (id, user_id, name, rent, updated_at, deleted_at) values
  (pg_temp.id('site'), pg_temp.id('member'), 'Site', 1e11, now() - interval '1 hour', null),
  (pg_temp.id('deleted'), pg_temp.id('member'), '-', 0, now(), now()),
  (pg_temp.id('foreign'), pg_temp.id('stranger'), 'Secret', 0, now(), null);

create function pg_temp.ask(
  name text default 'refused', region text default 'Mapo', budget bigint default 1e11,
  question text default 'Too much?', scenario text default null, asker text default 'member'
) returns void language sql as $$
  insert into consultations (id, user_id, region, site_type, budget, question, scenario_id)
  values (pg_temp.id(name), pg_temp.id(asker), region, 'street', budget, question, pg_temp.id(scenario))
$$;
create function pg_temp.say(body text, thread text default 'thread', sender uuid default auth.uid())
returns void language sql as $$
  insert into messages (id, consultation_id, sender_id, body) values (pg_temp.id(body), pg_temp.id(thread), sender, body)
$$;
create function pg_temp.thread(name text default 'thread') returns setof my_consultations language sql as $$
  select * from my_consultations where id = pg_temp.id(name)
$$;
create function pg_temp.status(name text default 'thread') returns text language sql as $$
  select status::text from pg_temp.thread(name)
$$;
create function pg_temp.unread() returns integer language sql as $$ select unread from pg_temp.thread() $$;

-- Asking
call pg_temp.act_as('member');
select pg_temp.ask('thread', scenario => 'site');
select is(pg_temp.status(), 'open', 'a new consultation is open');
update rent_scenarios set rent = 1, updated_at = now();
select is((select scenario ->> 'rent' from pg_temp.thread()), '100000000000', 'the scenario stays as it was sent');
select lives_ok($$ select pg_temp.ask('second', repeat('가', 60), 0, repeat('가', 2000)) $$, 'the limits themselves pass');
select throws_ok(format('select pg_temp.ask(%s)', change), code, null, change || ' is refused')
from (values
  ($$region => ' '$$, '23514'), ($$region => repeat('가', 61)$$, '23514'),
  ('budget => -1', '23514'), ('budget => 100000000001', '23514'),
  ($$question => ''$$, '23514'), ($$question => repeat('가', 2001)$$, '23514'),
  ($$scenario => 'foreign'$$, '23503'), ($$scenario => 'deleted'$$, '23503'), ($$scenario => 'unknown'$$, '23503'),
  ($$asker => 'stranger'$$, '42501'), ($$name => 'thread'$$, '23505')
) changes (change, code);
select set_eq($$
  select table_name || '.' || column_name || ' ' || privilege_type from information_schema.column_privileges
  where grantee = 'authenticated' and table_schema = 'public' and table_name ~ 'consultations|messages'
    and privilege_type <> 'SELECT'
$$, $$
  select 'consultations.' || unnest('{id,user_id,region,site_type,budget,question,scenario_id}'::text[]) || ' INSERT'
  union select 'messages.' || unnest('{id,consultation_id,sender_id,body}'::text[]) || ' INSERT'
$$, 'members insert the forms'' fields only, and update nothing');
select pg_temp.say('One more thing');
select is(pg_temp.status(), 'open', 'a message without an advisor leaves it open');

-- Assigning
call pg_temp.act_as('advisor');
select is_empty('select * from consultations', 'an advisor sees no unassigned thread');
reset role;
select is((select email::text from admin.unassigned_consultations where id = pg_temp.id('thread')),
  'member@pgtap.example', 'the admin does');
select throws_ok($$ update consultations set advisor_id = pg_temp.id('stranger') where id = pg_temp.id('thread') $$,
  '23514', 'This member is not an advisor', 'only an advisor is assigned');
select pg_temp.ask('own', asker => 'successor');
select throws_ok($$ update consultations set advisor_id = user_id where id = pg_temp.id('own') $$,
  '23514', null, 'and not to their own question');
update consultations set advisor_id = pg_temp.id('advisor'), waiting_since = '2020-01-01' where user_id = pg_temp.id('member');
select is(pg_temp.status(), 'assigned', 'setting the advisor assigns it');

-- Messages
call pg_temp.act_as('member');
select pg_temp.say('Anyone?');
select is((select waiting_since from pg_temp.thread()), '2020-01-01', 'a reminder keeps the member''s place in the queue');
call pg_temp.act_as('advisor');
select is(pg_temp.unread(), 3, 'the question and both messages are new to the advisor');
select is((select other_name from pg_temp.thread()), 'member', 'the advisor gets the member''s name');
select is_empty($$ select * from profiles where id <> auth.uid() $$, 'and nothing else of the profile');
select pg_temp.say('It depends');
select results_eq('select status::text, waiting_since, last_text from pg_temp.thread()',
  $$ values ('answered', null::timestamptz, 'It depends') $$, 'the advisor''s message answers it');
call pg_temp.act_as('member');
select is((select other_name from pg_temp.thread()), 'advisor', 'the member gets the advisor''s name');
select pg_temp.say(repeat('가', 2000));
select results_eq('select status::text, waiting_since from pg_temp.thread()',
  $$ values ('assigned', now()::timestamptz(3)) $$, 'the member''s message makes it wait again');
select results_eq('select number from messages order by created_at, number', 'select generate_series(1, 4)',
  'messages are numbered in order');
select throws_ok(format('select pg_temp.say(%s)', message), code, null, message || ' is refused')
from (values
  ($$''$$, '23514'), ($$E' \n'$$, '23514'), ($$repeat('가', 2001)$$, '23514'), ($$'Anyone?'$$, '23505'),
  ($$'Forged', sender => pg_temp.id('advisor')$$, '42501'), ($$'Astray', 'unknown'$$, '42501')
) messages (message, code);

-- Read marks
select is(pg_temp.unread(), 1, 'only the other party''s messages are unread');
select mark_read(pg_temp.id('thread'), 1000);
select mark_read(pg_temp.id('thread'), 1);
select is(pg_temp.unread(), 0, 'a read mark does not move back');
call pg_temp.act_as('advisor');
select is(pg_temp.unread(), 4, 'nor move the other party''s');
select mark_read(pg_temp.id('thread'), 4);
select pg_temp.say('Ask for the lease');
call pg_temp.act_as('member');
select is(pg_temp.unread(), 1, 'nor cover messages to come');
select throws_ok($$ select close_consultation(pg_temp.id('thread')) $$, '42501', null, 'a member cannot close');

-- Others
call pg_temp.act_as('stranger');
select is_empty('select id from consultations union select id from my_consultations union select id from messages',
  'another member reads nothing');
select is(other_party_name(pg_temp.id('thread')), null, 'and learns no name');
select throws_ok($$ select pg_temp.say('Hello') $$, '42501', null, 'and cannot write');
select throws_ok($$ select pg_temp.say('Hello', sender => pg_temp.id('member')) $$, '42501', null, 'in any name');
select mark_read(pg_temp.id('thread'), 5);
call pg_temp.act_as('successor');
select is_empty('select * from messages', 'another advisor reads nothing');
select throws_ok($$ select close_consultation(pg_temp.id('thread')) $$, '42501', null, 'and cannot close');
call pg_temp.act_as('member');
select is(pg_temp.unread(), 1, 'and nobody else moves a read mark');

-- Closing
call pg_temp.act_as('advisor');
select pg_temp.say('Good luck', 'second');
select close_consultation(pg_temp.id('second'));
select lives_ok($$ select close_consultation(pg_temp.id('second')) $$, 'closing can be repeated');
select results_eq($$ select status::text, closed_at from pg_temp.thread('second') $$,
  $$ values ('closed', now()::timestamptz(3)) $$, 'the advisor closes it');
select throws_ok($$ select pg_temp.say('Late', 'second') $$, 'PT423', null, 'a closed thread refuses the advisor');
select throws_ok($$ select pg_temp.say('Good luck', 'second') $$, '23505', null, 'but knows a retry for a duplicate');
call pg_temp.act_as('member');
select throws_ok($$ select pg_temp.say('Late', 'second') $$, 'PT423', null, 'and refuses the member');
reset role;
select throws_ok($$ update consultations set status = 'assigned' where id = pg_temp.id('second') $$,
  '23514', null, 'not even an admin reopens it');
select throws_ok($$ update consultations set advisor_id = pg_temp.id('successor') where id = pg_temp.id('second') $$,
  '23514', null, 'or hands it on');

-- Changing the advisor
update consultations set advisor_id = advisor_id where id = pg_temp.id('thread');
select is(pg_temp.status(), 'answered', 'assigning the same advisor changes nothing');
update consultations set advisor_id = pg_temp.id('successor') where id = pg_temp.id('thread');
select is(pg_temp.status(), 'assigned', 'a new advisor makes it wait again');
call pg_temp.act_as('advisor');
select is_empty($$ select * from messages where consultation_id = pg_temp.id('thread') $$, 'the former advisor reads no more');
select throws_ok($$ select pg_temp.say('Still here') $$, '42501', null, 'and writes no more');
call pg_temp.act_as('successor');
select is(pg_temp.unread(), 6, 'all of it is new to the next one');
select pg_temp.say('I am taking over');

-- Deleting accounts
reset role;
create temp table earlier as select revision from pg_temp.thread();
delete from auth.users where id = pg_temp.id('advisor');
select is(pg_temp.status('second'), 'closed', 'a closed thread stays closed without its advisor');
select results_eq('select status::text, revision from pg_temp.thread()', $$ select 'answered', revision + 1 from earlier $$,
  'devices are told that a former advisor''s messages are gone');
delete from auth.users where id = pg_temp.id('successor');
select is(pg_temp.status(), 'open', 'a thread whose advisor is deleted is open again');
select results_eq($$ select number from messages where consultation_id = pg_temp.id('thread') order by 1 $$,
  'values (1), (2), (4)', 'and keeps the member''s messages only');
delete from auth.users where id = pg_temp.id('member');
select is_empty($$
  select id from consultations where user_id = pg_temp.id('member')
  union select id from messages where consultation_id = pg_temp.id('thread')
$$, 'a deleted member''s threads go with them');

select * from finish();
rollback;
