import { parseCoordinate } from "./mapBounds";

test.each([
  "25.186, 55.264",
  " 25.186 55.264 ",
  "(25.1860000, 55.2640000)",
  "25.186° N, 55.264° E",
  "٢٥٫١٨٦، ٥٥٫٢٦٤",
])("parses %s", (text) => {
  expect(parseCoordinate(text)).toEqual({ coordinate: { lat: 25.186, lng: 55.264 } });
});

test.each(["", "Business Bay", "25.186", "25,186 55,264", "25.186, 55.264, 3.0"])(
  "refuses %j with an example",
  (text) => {
    expect(parseCoordinate(text).error).toMatch(/^Enter the latitude and longitude/);
  },
);

test.each(["55.264, 25.186", "24.453, 54.377"])("refuses %s as outside Dubai", (text) => {
  expect(parseCoordinate(text).error).toMatch(/outside Dubai/);
});
