/** Mira commands and administers a team in Berlin's time zone. Anna and Paul are members. */
export async function dutyTeam(server) {
  const [mira, anna, paul] = await Promise.all(
    ['Mira Novak', 'Anna Weber', 'Paul Şahin'].map((name) => server.addUser(name)),
  );
  const { id: orgId } = await server.addOrganization([
    [mira, 'commander', 'admin', 'trainer'],
    [anna],
    [paul],
  ]);
  return { mira, anna, paul, orgId };
}

export const startingWith = (scope, words) => scope.getByRole('button', { name: new RegExp(`^${words}`) });
