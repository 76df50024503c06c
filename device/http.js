import axios from 'axios';

export const sendRequest = (options) => axios.request(options);
