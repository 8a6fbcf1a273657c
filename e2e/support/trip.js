// Arranges a trip in progress, and controls the vehicle.
const { expect } = require('@playwright/test');

const { createDriverClient, createOrder, getTimeFromNow } = require('./backend');
const { openApp, submitSignIn } = require('./phone');

const STAGES = ['en_route', 'arrived', 'on_board'];
const STAGE_BUTTON_PATTERN = /^(Arrived at pick-up|Passenger on board|Completed)$/;

/** Creates a reservation and advances it to `stage` as `driver`, before the app signs in. */
async function createTrip(driver, stage, orderOverrides = {}) {
  const order = await createOrder({
    type: 'reservation',
    scheduledPickupAt: orderOverrides.flight?.scheduledArrival ? null : getTimeFromNow(90),
    ...orderOverrides,
  });
  const client = await createDriverClient(driver);
  await client.post(`/reservations/${order.id}/reserve`);
  for (const nextStage of STAGES.slice(0, STAGES.indexOf(stage) + 1)) {
    const occurredAt = new Date().toISOString();
    await client.post(`/orders/${order.id}/stage`, { stage: nextStage, occurredAt });
  }
  return order;
}

/** 0 stops the vehicle; 1 drives the route at about three times a real vehicle's speed. */
function setSpeedFactor(page, speedFactor) {
  return page.evaluate(
    (value) => globalThis.landsideFakes.routeDriving.setSpeedFactor(value),
    speedFactor,
  );
}

/** Signs in with the vehicle parked at `position`, and waits for Active Trip. */
async function openTrip(page, driver, { position, permissions }) {
  await openApp(page, { permissions });
  await setSpeedFactor(page, 0);
  await page.evaluate(
    ({ lat, lng }) => globalThis.landsideFakes.location.setPosition({ lat, lng }),
    position,
  );
  await submitSignIn(page, driver);
  await expect(page.getByRole('button', { name: STAGE_BUTTON_PATTERN })).toBeVisible();
}

/** Presses each named button in turn. */
async function pressButtons(page, ...names) {
  for (const name of names) await page.getByRole('button', { name, exact: true }).click();
}

module.exports = { createTrip, openTrip, pressButtons, setSpeedFactor };
