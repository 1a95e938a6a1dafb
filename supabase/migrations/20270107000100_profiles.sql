-- `private` holds trigger functions and `admin` the console's views. The API serves neither.
create schema if not exists private;
create schema admin;
revoke all on schema private, admin from public, anon, authenticated;

create type public.member_role as enum ('pharmacist', 'advisor', 'admin');

create table public.profiles (
  id uuid primary key references auth.users on delete cascade,
  -- Null until the first sign-in is finished.
  display_name text check (char_length(display_name) <= 40 and display_name ~ '\S'),
  role public.member_role not null default 'pharmacist',
  requested_role public.member_role not null default 'pharmacist' check (requested_role <> 'admin'),
  created_at timestamptz(3) not null default now(),
  deletion_requested_at timestamptz(3)
);

alter table public.profiles enable row level security;
revoke all on public.profiles from anon, authenticated;
grant select, update (display_name, requested_role, deletion_requested_at) on public.profiles to authenticated;

create policy "Members read their profile" on public.profiles
  for select to authenticated using (id = (select auth.uid()));
create policy "Members edit their profile" on public.profiles
  for update to authenticated using (id = (select auth.uid()));

create function private.create_profile() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into public.profiles (id) values (new.id);
  return new;
end $$;

create trigger create_profile after insert on auth.users
  for each row execute function private.create_profile();

-- Auth takes passwords although the app never asks for one. Without this, someone could register
-- a stranger's address with a password and share the account once its owner signs in.
create function private.blank_password() returns trigger
language plpgsql set search_path = '' as $$
begin
  new.encrypted_password := '';
  return new;
end $$;

create trigger blank_password before insert or update of encrypted_password on auth.users
  for each row execute function private.blank_password();

-- The 30 days run from the first request, by the server's clock. An admin can withdraw a request.
create function private.stamp_deletion_request() returns trigger
language plpgsql set search_path = '' as $$
begin
  new.deletion_requested_at := coalesce(old.deletion_requested_at, now());
  return new;
end $$;

create trigger stamp_deletion_request before update on public.profiles
  for each row
  when (current_user = 'authenticated' and new.deletion_requested_at is distinct from old.deletion_requested_at)
  execute function private.stamp_deletion_request();

revoke all on function private.create_profile, private.blank_password, private.stamp_deletion_request
  from public, anon, authenticated;

create view admin.deletion_requests as
select users.email, profiles.display_name, profiles.role, profiles.deletion_requested_at,
  profiles.deletion_requested_at + interval '30 days' as due_at
from public.profiles join auth.users using (id)
where profiles.deletion_requested_at is not null
order by due_at;

-- All of the app's tables cascade from the Auth user. Auth's own logs have no foreign key.
create function admin.delete_account(address text) returns text
language plpgsql set search_path = '' as $$
declare
  account auth.users;
begin
  delete from auth.users where email = lower(trim(address)) returning * into account;
  if not found then
    raise exception 'No account has the address %', address;
  end if;
  delete from auth.refresh_tokens where user_id::text = account.id::text;
  delete from auth.flow_state where user_id = account.id;
  delete from auth.audit_log_entries
  where strpos(payload::text, account.id::text) > 0 or strpos(payload::text, '"' || account.email || '"') > 0;
  return 'Deleted ' || account.email;
end $$;

revoke all on function admin.delete_account from public, anon, authenticated;
