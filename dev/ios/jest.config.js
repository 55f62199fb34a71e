module.exports = {
  testEnvironment: 'node',
  transform: {},
  // An export with a cold Metro cache takes minutes on two cores.
  testTimeout: 900_000,
};
