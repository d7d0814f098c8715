// What Metro gives for an imported asset. Jest would take a .wasm file for a module.
module.exports = 1;
