/** Runs `work` as the member, or refuses if their role in the organization is below `role`. */
export const asRole = (request, role, work) =>
  request.asMember(async (connection) => {
    await connection.query('select app.require_role($1, $2)', [request.params.id, role]);
    return work(connection);
  });
