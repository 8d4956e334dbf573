export default `
  alter table sites add column closed boolean not null default false;
  create unique index on sites (org_id, lower(name));
  create unique index on sites (org_id, lower(code));
`;
