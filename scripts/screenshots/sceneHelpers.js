import { createFixtures } from "../../test/support/fixtures.js";

export const PHONE_ONLY = ["phone-light"];

/** Presses the first visible button whose name equals the string, or matches the RegExp, `name`. */
export function pressButton(page, name) {
  return page.getByRole("button", { name, exact: true }).filter({ visible: true }).first().click();
}

/**
 * Creates and opens a business whose data the scene may change, and returns its fixture. It has the
 * customer Alex Moreno unless `isEmpty`. `options` are those of `createBusinessFixture`.
 */
export async function openOwnBusiness(context, { isEmpty = false, ...options } = {}) {
  const fixtures = createFixtures(context.backend);
  const fixture = await (isEmpty
    ? fixtures.createEmptyBusinessFixture(options)
    : fixtures.createBusinessFixture(options));
  await context.signIn(fixture.owner.contact);
  await context.openAccount((await fixture.getBusiness()).name);
  return fixture;
}
