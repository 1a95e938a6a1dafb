create type public.lecture_category as enum ('otc', 'rx', 'supplement', 'expansion');

-- The checks have names because the console shows the name of the one that refused a lecture.
create table public.lectures (
  id uuid primary key default gen_random_uuid(),
  title text not null
    constraint title_has_1_to_120_characters check (char_length(title) <= 120 and title ~ '\S'),
  category public.lecture_category not null,
  -- Phones refuse plain http, except from the local network during development.
  video_url text not null constraint video_url_is_an_https_link check (
    char_length(video_url) <= 2000 and (
      video_url ~ '^https://[^\s/?#]+/\S+$'
      or video_url ~ '^http://(localhost|(127\.\d+|10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+)(:\d+)?/\S+$'
    )
  ),
  duration_s integer not null constraint duration_is_1_second_to_6_hours check (duration_s between 1 and 21600),
  notes text not null default '' constraint notes_have_at_most_20000_characters check (char_length(notes) <= 20000),
  published boolean not null default false,
  sort integer not null default 0
);

create index on public.lectures (id) where published;

alter table public.lectures enable row level security;
revoke all on public.lectures from anon, authenticated;
grant select on public.lectures to authenticated;

create policy "Members read published lectures" on public.lectures
  for select to authenticated using (published);

-- A line of the notes that starts with a time is a chapter (features/learn/rules/notes.ts).
create function private.refuse_bad_chapters() returns trigger
language plpgsql set search_path = '' as $$
declare
  clock text;
  starts_at integer;
  previous integer := -1;
begin
  for clock in select (regexp_matches(new.notes, '^[ \t]*(\d+(?::\d\d)+)(?=[ \t\r]|$)', 'gn'))[1] loop
    if clock !~ '^(\d{1,2}:[0-5]\d|\d{1,3}):[0-5]\d$' then
      raise check_violation using message = format('Chapter %s is not a time such as 1:35 or 1:02:10', clock);
    end if;
    starts_at := split_part(clock, ':', -1)::integer + 60 * split_part(clock, ':', -2)::integer
      + 3600 * ('0' || split_part(clock, ':', -3))::integer;
    if starts_at >= new.duration_s then
      raise check_violation using message = format('Chapter %s does not start before the lecture ends', clock);
    elsif starts_at <= previous then
      raise check_violation using message = format('Chapter %s does not start after the chapter above it', clock);
    end if;
    previous := starts_at;
  end loop;
  return new;
end $$;

create trigger refuse_bad_chapters after insert or update of notes, duration_s on public.lectures
  for each row execute function private.refuse_bad_chapters();

create table public.lecture_progress (
  user_id uuid not null references public.profiles on delete cascade,
  lecture_id uuid not null references public.lectures on delete cascade,
  position_s integer not null default 0 check (position_s >= 0),
  completed boolean not null default false,
  updated_at timestamptz(3) not null default now() check (isfinite(updated_at)),
  primary key (user_id, lecture_id)
);

create index on public.lecture_progress (lecture_id);

alter table public.lecture_progress enable row level security;
revoke all on public.lecture_progress from anon, authenticated;
grant select, insert, update on public.lecture_progress to authenticated;

create policy "Members own their progress" on public.lecture_progress
  for all to authenticated
  using (user_id = (select auth.uid())) with check (user_id = (select auth.uid()));

create trigger refuse_future_stamp before insert or update on public.lecture_progress
  for each row execute function private.refuse_future_stamp();

-- The later position wins, but a lecture that was finished on any device stays finished.
create function private.merge_progress() returns trigger
language plpgsql set search_path = '' as $$
begin
  if new.updated_at <= old.updated_at then
    new.position_s := old.position_s;
    new.updated_at := old.updated_at;
  end if;
  new.completed := old.completed or new.completed;
  return new;
end $$;

create trigger merge_progress before update on public.lecture_progress
  for each row execute function private.merge_progress();

revoke all on function private.refuse_bad_chapters, private.merge_progress from public, anon, authenticated;
