import fc from "fast-check";
import { getImageFileName, IMAGE_VARIANTS } from "../../src/core/database/image-files";
import { fromMeasurementRecord } from "../../src/features/sync/domain/wire-records";
import { createSimulation, type Action, type Edit, type Version } from "./simulation";
import { syncInOrder } from "./sync-device";

const SEED = Number(process.env.SYNC_TEST_SEED ?? 1);
const RUN_COUNT = Number(process.env.SYNC_TEST_RUNS ?? 60);

type Simulation = Awaited<ReturnType<typeof createSimulation>>;

function pickWeighted<Value extends string>(weights: Record<Value, number>): fc.Arbitrary<Value> {
  const entries = Object.entries(weights) as [Value, number][];
  return fc.oneof(...entries.map(([value, weight]) => ({ arbitrary: fc.constant(value), weight })));
}

const editArbitrary: fc.Arbitrary<Edit> = fc.record({
  type: pickWeighted({
    createPatient: 3,
    renamePatient: 2,
    deletePatient: 2,
    createStudy: 3,
    editStudy: 2,
    moveStudy: 4,
    deleteStudy: 1,
  }),
  targetIndex: fc.nat(3),
  patientIndex: fc.nat(3),
});

const actionArbitrary: fc.Arbitrary<Action> = fc.oneof(
  { weight: 9, arbitrary: editArbitrary },
  {
    weight: 7,
    arbitrary: fc.record({ type: pickWeighted({ sync: 12, toggleSync: 1, toggleNetwork: 1 }) }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ type: fc.constant("loseResponse"), requestIndex: fc.nat(2) }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant("editDuringSync"),
      requestIndex: fc.nat(4),
      edit: editArbitrary,
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      type: fc.constant("crash"),
      writeIndex: fc.nat(3),
      during: editArbitrary,
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      type: fc.constant("crash"),
      writeIndex: fc.nat(8),
      during: fc.constant({ type: "sync" }),
    }),
  },
);

const stepsArbitrary = fc.array(
  fc.tuple(fc.nat(2), fc.constantFrom(0, 1, 1000, 3_600_000), actionArbitrary),
  { maxLength: 90, size: "max" },
);

function sortById<Item extends { id: string }>(records: Item[]): Item[] {
  return [...records].sort((first, second) => first.id.localeCompare(second.id));
}

async function expectConvergence({ server, devices }: Simulation) {
  const { patients, measurements } = server.records.readPage(null, Infinity);
  const storedImages = measurements.filter(({ image }) => image?.remotePath);
  for (const device of devices) {
    expect(sortById(await device.listPatients())).toEqual(sortById(patients));
    expect(sortById(await device.listStudies())).toEqual(
      sortById(measurements.map(fromMeasurementRecord)),
    );
    expect(await device.readSummary()).toMatchObject({ waitingCount: 0, refusals: [] });

    const listFileNames = (records: typeof measurements) =>
      records.flatMap(({ imageId }) =>
        imageId
          ? IMAGE_VARIANTS.map((variant) =>
              getImageFileName(device.account.accountKey, imageId, variant),
            )
          : [],
      );
    const fileNames = await device.services.files.listFiles();
    expect(fileNames).toEqual(expect.arrayContaining(listFileNames(storedImages)));
    expect(listFileNames(measurements)).toEqual(expect.arrayContaining(fileNames));
  }
}

/** Returns the versions that no device overwrote knowingly. More than one means a conflict. */
function listLatestVersions(versions: Version[]): Version[] {
  return versions.filter(({ label }) => !versions.some(({ parentLabel }) => parentLabel === label));
}

function expectNoLostChange({ server, versionsById, deletedIds, movedAndDeletedIds }: Simulation) {
  const { patients, measurements } = server.records.readPage(null, Infinity);
  const isUnderDeletedPatient = ({ patientId }: Version) => deletedIds.has(patientId ?? "");

  for (const [id, versions] of versionsById) {
    const study = measurements.find((record) => record.id === id);
    const finalLabel = study?.note ?? patients.find((record) => record.id === id)?.name;
    const latestVersions = listLatestVersions(versions);
    if (deletedIds.has(id)) {
      expect(finalLabel).toBeUndefined();
    } else if (!versions.some(isUnderDeletedPatient)) {
      expect(latestVersions.map(({ label }) => label)).toContain(finalLabel);
      expect(study?.image?.remotePath).not.toBeNull();
    } else if (!latestVersions.some(isUnderDeletedPatient) && !movedAndDeletedIds.has(id)) {
      // The study was moved away from each patient that was deleted.
      expect(latestVersions.map(({ label }) => label)).toContain(finalLabel);
    }
  }
}

test("three devices converge and lose no change, whatever fails in between", async () => {
  // A crash during a file deletion is logged, and retried at the next start.
  jest.spyOn(console, "warn").mockImplementation(() => undefined);

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const simulation = await createSimulation();
      for (const step of steps) {
        await simulation.runStep(...step);
      }
      const { devices } = simulation;
      devices.forEach(({ services }) => services.network.setOnline(true));
      await syncInOrder(...devices, ...devices, ...devices);

      await expectConvergence(simulation);
      expectNoLostChange(simulation);
    }),
    { seed: SEED, numRuns: RUN_COUNT },
  );
});
