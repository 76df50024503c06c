import AsyncStorage from '@react-native-async-storage/async-storage';

/** Refuses every write until `steps` has ended. Refusing just one might catch a sync's instead of the hiker's. */
export async function onFullDisk(steps) {
  const write = AsyncStorage.multiSet.getMockImplementation();
  AsyncStorage.multiSet.mockRejectedValue(new Error('database or disk is full'));
  await steps().finally(() => AsyncStorage.multiSet.mockImplementation(write));
}
