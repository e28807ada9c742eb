const HOUR_MS = 3_600_000;

/** An active mission in a new organization. `team` has been checked in for an hour; `bystanders` are only members. */
export async function addMission(server, { commander, team, bystanders = [] }, fields = {}) {
  const organization = await server.addOrganization([
    [commander, 'commander', 'admin'],
    ...[...team, ...bystanders].map((user) => [user]),
  ]);
  const startedAt = Date.now() - HOUR_MS;
  const mission = await commander.put('mission', {
    orgId: organization.id,
    title: 'Missing hiker',
    searchType: 'area',
    status: 'active',
    commanderId: commander.id,
    createdAt: startedAt,
    startedAt,
    ...fields,
  });
  const stays = await server.context.records.transact(commander.id, async (records) => {
    const saved = [];
    for (const { id: userId } of team)
      saved.push(await records.save('checkIn', { missionId: mission.id, userId, inAt: mission.createdAt }));
    return saved;
  });
  return {
    organization,
    mission,
    stays,
    assign: (name, members, more = {}) =>
      commander.put('assignment', {
        missionId: mission.id,
        name,
        searchType: 'area',
        memberIds: members.map(({ id }) => id),
        createdAt: Date.now(),
        ...more,
      }),
    close: (closedAt = Date.now()) => commander.put('mission', { ...mission, status: 'closed', closedAt }),
  };
}

export async function addPager(server, user, address) {
  await user.post('/api/pager/code', { address });
  await user.post('/api/pager/confirm', { address, code: server.lastCodeFor(address) });
}
