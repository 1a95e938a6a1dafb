begin;
\ir support/members.psql
select no_plan();

call pg_temp.add_members('viewer', 'stranger');
insert into lectures (id, title, category, video_url, duration_s, published)
select pg_temp.id(title), title, 'otc', 'https://video.example.com/a.mp4', 480, true from unnest('{cough,fever}'::text[]) title;

call pg_temp.act_as('viewer');
insert into lecture_progress (user_id, lecture_id, position_s, updated_at)
values (pg_temp.id('viewer'), pg_temp.id('cough'), 130, now() - interval '1 hour');

update lecture_progress set position_s = 480, completed = true, updated_at = now() - interval '2 hours';
select is((position_s, completed), (130, true), 'an earlier position loses, but its finish counts') from lecture_progress;
update lecture_progress set position_s = 5, completed = false, updated_at = now() - interval '1 minute';
select is((position_s, completed), (5, true), 'a later position wins, and the lecture stays finished') from lecture_progress;

select throws_ok($$ update lecture_progress set updated_at = now() + interval '6 minutes' $$, '22008', null,
  'a stamp from the future is refused');
select throws_ok('update lecture_progress set position_s = -1, updated_at = now()', '23514', null,
  'a negative position is refused');
select throws_ok($$ update lecture_progress set user_id = pg_temp.id('stranger') $$, '42501', null,
  'progress cannot be handed to another member');
insert into lecture_progress (user_id, lecture_id) values (pg_temp.id('viewer'), pg_temp.id('fever'));

call pg_temp.act_as('stranger');
select is_empty('select * from lecture_progress', 'another member reads nothing');
select is_empty('update lecture_progress set position_s = 1, updated_at = now() returning 1', 'and changes nothing');
select throws_ok($$
  insert into lecture_progress (user_id, lecture_id) values (pg_temp.id('viewer'), pg_temp.id('cough'))
  on conflict (user_id, lecture_id) do update set updated_at = excluded.updated_at
$$, '42501', null, 'and writes nothing in the viewer''s name');

reset role;
delete from lectures where id = pg_temp.id('fever');
select is(count(*), 1::bigint, 'progress goes with its lecture') from lecture_progress where user_id = pg_temp.id('viewer');
delete from auth.users where id = pg_temp.id('viewer');
select is(count(*), 0::bigint, 'and with its member') from lecture_progress where user_id = pg_temp.id('viewer');

select * from finish();
rollback;
