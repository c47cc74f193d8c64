/** Opens the searchable list behind a labelled button, and picks the entry of that name. */
export async function pickEntry(page, label, name) {
  await page.getByRole('button', { name: new RegExp(`^${label}: `) }).click();
  await page.getByRole('searchbox').fill(name.replace(/\(.*/, ''));
  await page.getByRole('radio', { name, exact: true }).click();
}

/** Adds a condition in the condition editor. `value` is a number, or the name of another series. */
export async function addCondition(page, { field, op, value, period }) {
  const choose = (name) => page.getByRole('dialog').getByRole('radio', { name, exact: true }).click();
  await page.getByRole('button', { name: 'Add condition' }).click();
  await pickEntry(page, 'Field', field);
  await choose(op);
  if (typeof value === 'number') {
    await page.getByRole('textbox', { name: 'Value' }).fill(String(value));
  } else {
    await choose('Series');
    await pickEntry(page, 'Series', value);
  }
  if (period) await choose(period);
  await page.getByRole('button', { name: 'Done' }).click();
}
