// Resets every store before each test, as the zustand testing guide describes.
const zustand = jest.requireActual("zustand");

const stores = new Set();

function createTrackedStore(initializer) {
  const store = zustand.create(initializer);
  stores.add(store);
  return store;
}

module.exports = {
  ...zustand,
  create: (initializer) => (initializer ? createTrackedStore(initializer) : createTrackedStore),
  resetStores: () => stores.forEach((store) => store.setState(store.getInitialState(), true)),
};
