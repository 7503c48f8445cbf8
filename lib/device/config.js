import Constants from "expo-constants";

const { apiUrl, mapboxAccessToken } = Constants.expoConfig.extra;

export const configAdapter = { apiUrl, mapboxAccessToken };
