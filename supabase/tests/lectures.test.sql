begin;
\ir support/members.psql
select no_plan();

call pg_temp.add_members('reader');
insert into lectures (id, title, category, video_url, duration_s, published) values
  (pg_temp.id('shown'), 'Shown', 'otc', 'https://video.example.com/shown.mp4', 4000, true),
  (pg_temp.id('draft'), 'Draft', 'rx', 'https://video.example.com/draft.mp4', 4000, default);

create function pg_temp.changing(change text) returns text language sql as $$
  select format('update lectures set %s where id = %L', change, pg_temp.id('draft'))
$$;

select throws_ok(pg_temp.changing(change), '23514', null, change || ' is refused')
from (values
  ($$title = ' '$$), ($$title = repeat('가', 121)$$), ('duration_s = 0'), ('duration_s = 21601'),
  ($$video_url = ''$$), ($$video_url = 'video.example.com/a.mp4'$$), ($$video_url = 'https://video.example.com'$$),
  ($$video_url = 'https://video.example.com/a b.mp4'$$), ($$video_url = 'http://video.example.com/a.mp4'$$),
  ($$video_url = 'http://localhost.example.com/a.mp4'$$), ($$video_url = 'file:///a.mp4'$$),
  ($$notes = repeat('가', 20001)$$), ($$notes = '1:75 Seconds'$$), ($$notes = '1:60:00 Minutes'$$),
  ($$notes = E'Text\n1:06:40 At the end'$$), ($$notes = E'2:00 Second\r\n1:00 First'$$), ($$notes = E'1:00\n1:00'$$),
  ($$notes = '1:35 Chapter', duration_s = 95$$)
) changes (change);
select throws_ok(pg_temp.changing($$category = 'vitamins'$$), '22P02', null, 'an unknown topic is refused');

select lives_ok(pg_temp.changing(change), change || ' is taken')
from (values
  ($$title = repeat('가', 120)$$), ($$video_url = 'https://video.example.com:8443/a.m3u8?token=1'$$),
  ($$video_url = 'http://127.0.0.1:8082/a.mp4'$$), ($$notes = E'0:00 Start\r\n 61:00 Minutes\n1:06:39 Hours'$$),
  ($$notes = E'Opens at 99:00\n1:1 상담\n1:1000 희석'$$)
) changes (change);

call pg_temp.act_as('reader');
select results_eq($$ select title from lectures where id in (pg_temp.id('shown'), pg_temp.id('draft')) $$,
  $$ values ('Shown') $$, 'a member reads a published lecture, and no unpublished one');
select throws_ok($$ update lectures set published = true $$, '42501', null, 'a member cannot change a lecture');
select throws_ok($$
  insert into lectures (title, category, video_url, duration_s) values ('Mine', 'otc', 'https://video.example.com/a.mp4', 1)
$$, '42501', null, 'nor add one');
select throws_ok('delete from lectures', '42501', null, 'nor delete one');

select * from finish();
rollback;
