import AxiosMockAdapter from "axios-mock-adapter";

import { httpClient, setApiUrl } from "../../lib/api/client";

export const TEST_API_URL = "https://api.example.com";

/** Answers the app's requests. A request without a handler gets 404. */
export const mockApi = new AxiosMockAdapter(httpClient);

setApiUrl(TEST_API_URL);

beforeEach(() => mockApi.reset());
