-- Rules for every table and function, those of later migrations too.
begin;
\ir support/members.psql
select no_plan();

create temp view relations as
select * from pg_class where relnamespace = 'public'::regnamespace and relkind in ('r', 'v');
create temp view functions as
select * from pg_proc where pronamespace::regnamespace::text in ('public', 'private', 'admin');

select is_empty($$ select relname from relations where relkind = 'r' and not relrowsecurity $$, 'every table has row security');
select is_empty($$ select relname from relations where has_any_column_privilege('anon', oid, 'select, insert, update') $$,
  'nothing can be reached without signing in');
select is_empty($$ select relname from relations where has_table_privilege('authenticated', oid, 'delete, truncate') $$,
  'members remove no rows');
select is_empty($$ select proname from functions where has_function_privilege('anon', oid, 'execute') $$,
  'no function can be called without signing in');
select is_empty($$ select proname from functions where prosecdef and coalesce(proconfig::text, '') !~ 'search_path' $$,
  'every definer function fixes its search path');
select ok(not has_schema_privilege('authenticated', 'admin', 'usage'), 'members cannot reach the admin''s views');

select * from finish();
rollback;
