/** A level that the simulated market never reaches, and one that it is always past. */
export const OUT_OF_REACH = { symbol: '0700.HK', kind: 'priceAbove', threshold: 90_000 };
export const FIRES_AT_ONCE = { symbol: '0700.HK', kind: 'priceAbove', threshold: 1 };

export const savedAlerts = (member) => member.data('get', '/alerts');
export const closeNextBar = (server) => server.clock.advance(60_000);

export async function memberWith(server, ...drafts) {
  const member = await server.signUp();
  for (const draft of drafts) await member.data('post', '/alerts', draft);
  return member;
}

/** What the phone's settings say at the next start. */
export const presetPushPermission = (page, permission) =>
  page.addInitScript((state) => localStorage.setItem('tidebell.dev.push', JSON.stringify({ state, version: 0 })), {
    permission,
  });

export const controlsOf = (page) => ({
  button: (name) => page.getByRole('button', { name, exact: true }),
  radio: (name) => page.getByRole('radio', { name, exact: true }),
  field: (name) => page.getByRole('textbox', { name, exact: true }),
  tab: (name) => page.getByRole('tab', { name, exact: true }),
  notice: (hasText) => page.getByRole('alert').filter({ hasText }),
  alerts: page.getByTestId('alert').filter({ visible: true }),
  events: page.getByTestId('alert-event'),
});
