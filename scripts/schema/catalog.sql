-- Every object of the product's schemas, with a definition that is equal when they act alike.
-- `shape` is what CREATE OR REPLACE cannot change, and `uses` what cannot be dropped before it.
with spaces as (
  select * from pg_namespace where nspname in ('app', 'private')
), relations as (
  select c.*, c.oid::regclass::text as name from pg_class c join spaces n on n.oid = relnamespace
), columns as (
  select a.*, r.name as relation, r.relkind, r.relowner, format_type(atttypid, atttypmod) as type,
    row_number() over (partition by attrelid order by attnum) as place
  from pg_attribute a join relations r on r.oid = attrelid
  where attnum > 0 and not attisdropped
), functions as (
  select p.*, format('function %s.%s', nspname, proname) as name
  from pg_proc p join spaces n on n.oid = pronamespace
), replaceable (name, definition, shape, ids) as (
  select name, pg_get_functiondef(oid),
    format('%s returns %s;', pg_get_function_arguments(oid), pg_get_function_result(oid)), array[oid]
  from functions
  union all
  select 'view ' || name, concat(reloptions, pg_get_viewdef(r.oid)),
    (select string_agg(format('%s %s %s;', attname, type, attcollation), '' order by attnum)
      from columns where attrelid = r.oid),
    array[r.oid, t.oid, t.typarray, w.oid]
  from relations r join pg_type t on t.oid = reltype join pg_rewrite w on ev_class = r.oid
  union all
  select format('policy %s on %s', polname, name),
    row(polcmd, polpermissive, polroles::regrole[], pg_get_expr(polqual, polrelid),
      pg_get_expr(polwithcheck, polrelid))::text, null, array[p.oid]
  from pg_policy p join relations r on r.oid = polrelid
  union all
  select format('trigger %s on %s', tgname, name), concat(pg_get_triggerdef(t.oid), tgenabled),
    null, array[t.oid]
  from pg_trigger t join relations r on r.oid = tgrelid where not tgisinternal
), stored (name, definition) as (
  select 'table ' || name,
    row(relkind, relpersistence, relrowsecurity, relforcerowsecurity, reloptions)::text
  from relations where relkind not in ('v', 'i', 'c')
  union all
  select format('column %s.%s', relation, attname),
    row(place, type, attcollation::regcollation, attnotnull, attidentity, attgenerated, attstorage,
      pg_get_expr(adbin, adrelid))::text
  from columns left join pg_attrdef on adrelid = attrelid and adnum = attnum
  where relkind not in ('v', 'i')
  union all
  select 'index ' || name, pg_get_indexdef(oid) from relations where relkind = 'i'
  union all
  select format('constraint %s on %s', conname,
    coalesce(nullif(conrelid, 0)::regclass::text, contypid::regtype::text)), pg_get_constraintdef(c.oid)
  from pg_constraint c join spaces n on n.oid = connamespace where contype not in ('n', 't')
  union all
  select 'type ' || t.oid::regtype,
    row(typbasetype::regtype, typcollation::regcollation, typnotnull, typdefault,
      array(select enumlabel from pg_enum where enumtypid = t.oid order by enumsortorder))::text
  from pg_type t join spaces n on n.oid = typnamespace where typtype in ('e', 'd')
  union all
  select concat('default privileges ', defaclobjtype), defaclacl::text from pg_default_acl
), guarded (target, owner, acl) as (
  select 'on schema ' || nspname, nspowner, nspacl from spaces
  union all
  select 'on ' || name, relowner, relacl from relations
  union all
  select format('(%I) on %s', attname, relation), relowner, attacl from columns
  union all
  select 'on ' || name, proowner, coalesce(proacl, acldefault('f', proowner)) from functions
), parts as (
  select name, unnest(ids) as id from replaceable
), dependencies as materialized (
  select object.name, array_agg(distinct used.name) as uses
  from pg_depend join parts object on object.id = objid join parts used on used.id = refobjid
  where used.name <> object.name
  group by object.name
)
select 'replaceable' as kind, name, definition, shape, coalesce(uses, '{}') as uses
from replaceable left join dependencies using (name)
union all
select 'stored', name, definition, null, '{}' from stored
union all
select 'grant', format('%s %s to %s', lower(privilege_type), target,
  coalesce(nullif(grantee, 0)::regrole::text, 'public')), is_grantable::text, null, '{}'
from guarded, aclexplode(acl) where grantee <> owner
order by 1, 2
