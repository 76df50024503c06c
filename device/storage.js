export { default as storage } from '@react-native-async-storage/async-storage';

/** On a phone, only this app writes to its storage. */
export const onOutsideWrite = () => () => {};
