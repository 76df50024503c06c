// expo-crypto needs crypto.randomUUID, which a page served over plain HTTP on a home network lacks.
export { v4 as newId } from 'uuid';
