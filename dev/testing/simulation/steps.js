import { buildFabric } from '../recordBuilders';

export const CLOCK_SKEWS_MS = [0, 0, 1500, -1500, 45_000, -45_000, 3_600_000, -3_600_000];

const MAX_FABRIC_COUNT = 6;
const WAIT_DURATIONS_MS = [1, 100, 800, 800, 2000, 10_000];
const FAULTS = [
  { dropsRequest: true },
  { dropsResponse: true },
  { requestDelayMs: 3000 },
  { responseDelayMs: 3000 },
  { requestDelayMs: 15_000, dropsResponse: true },
  { status: 401 },
  { status: 500 },
  { status: 503, retryAfterMs: 5000 },
];

/** The app flushes its store after each edit, so an edit survives every later restart. */
async function saveFabric({ model }, device, id, fields) {
  const changedFields = { ...fields, name: `Version ${model.getVersionCount()}` };
  const time = device.clock.getTime() + device.getState().sync.serverClockOffset;
  model.recordEdit({ id, baseName: device.getFabric(id)?.name, changedFields, time });
  device.editFabric(id, changedFields);
  await device.flushStore();
}

/** Creates, changes, deletes or restores a fabric. There are few fabrics, so that edits conflict. */
function editFabric(simulation, device) {
  const { random } = simulation;
  const fabrics = Object.values(device.getState().records.fabric);
  if (fabrics.length === 0 || (fabrics.length < MAX_FABRIC_COUNT && random.getBoolean(0.2))) {
    const fabric = buildFabric();
    return saveFabric(simulation, device, fabric.id, fabric);
  }
  const { id, deleted } = random.pickElement(fabrics);
  const fields = random.pickElement([
    { purchasedM: String(random.getInteger(1, 99)) },
    { storagePlace: `Box ${random.getInteger(1, 99)}` },
    { deleted: !deleted },
  ]);
  return saveFabric(simulation, device, id, fields);
}

function advanceTime({ random }) {
  return jest.advanceTimersByTimeAsync(random.pickElement(WAIT_DURATIONS_MS));
}

function startSync(simulation, device) {
  device.controller.syncNow();
}

function addFault({ random }, device) {
  device.api.addFault({
    ...random.pickElement(FAULTS),
    operation: random.pickElement(['pushRecords', 'pullRecords']),
    count: random.getInteger(1, 3),
  });
}

function changeConnection({ random }, device) {
  device.network.setOnline(random.getBoolean(0.6));
}

function changeClock({ random }, device) {
  device.clock.skewMs = random.pickElement(CLOCK_SKEWS_MS);
}

function deliverCloudItems(simulation, device) {
  device.cloudStore.startReplication();
}

async function restartDevice({ devices }, device) {
  devices[devices.indexOf(device)] = await device.restart();
}

export function backUpServer(simulation) {
  const { backend, model } = simulation;
  simulation.backups = { backend: backend.createBackup(), model: model.createBackup() };
}

function restoreServer({ backend, model, backups, devices }) {
  backend.restoreBackup(backups.backend);
  model.restoreBackup(backups.model);
  devices.forEach((device) => device.api.dropSockets());
}

const STEP_WEIGHTS = [
  [editFabric, 34],
  [advanceTime, 26],
  [addFault, 10],
  [startSync, 8],
  [changeConnection, 7],
  [deliverCloudItems, 4],
  [restartDevice, 3],
  [changeClock, 3],
  [backUpServer, 3],
  [restoreServer, 2],
];

/** Each step is `(simulation, device) => void | Promise`, repeated as often as its weight. */
export const WEIGHTED_STEPS = STEP_WEIGHTS.flatMap(([step, weight]) => Array(weight).fill(step));
