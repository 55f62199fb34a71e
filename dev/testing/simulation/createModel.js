/**
 * Predicts the final value of each fabric, and shares no code with the app. Every edit gives its
 * fabric a unique name, which identifies that version. The version with the latest time wins; of
 * equal times, the one that reached the server first.
 */
export function createModel() {
  const versionsByName = new Map();
  let arrivals = [];

  function findWinner(id, arrivedNames) {
    const versions = [...versionsByName.values()].filter((version) => version.id === id);
    const latestTime = Math.max(...versions.map(({ time }) => time));
    const candidates = versions.filter(({ time }) => time === latestTime);
    const firstArrival = arrivedNames
      .map((name) => versionsByName.get(name))
      .find((version) => candidates.includes(version));
    return firstArrival ?? candidates[0];
  }

  return {
    getVersionCount: () => versionsByName.size,

    /** `baseName` names the version that the device showed; `time` is the device's idea of now. */
    recordEdit({ id, baseName, changedFields, time }) {
      const baseVersion = versionsByName.get(baseName);
      versionsByName.set(changedFields.name, {
        id,
        time: baseVersion && baseVersion.time >= time ? baseVersion.time + 1 : time,
        fields: { ...baseVersion?.fields, ...changedFields },
      });
    },

    recordArrival: (ownerId, name) => arrivals.push({ ownerId, name }),
    createBackup: () => [...arrivals],
    restoreBackup(backup) {
      arrivals = [...backup];
    },

    /** Returns the id → fabric table that every device of `ownerId` must end with. */
    getExpectedFabrics(ownerId) {
      const arrivedNames = arrivals
        .filter((arrival) => arrival.ownerId === ownerId)
        .map(({ name }) => name);
      const ids = new Set([...versionsByName.values()].map(({ id }) => id));
      return Object.fromEntries(
        [...ids].map((id) => {
          const { fields, time } = findWinner(id, arrivedNames);
          return [id, { ...fields, updatedAt: new Date(time).toISOString() }];
        }),
      );
    },
  };
}
