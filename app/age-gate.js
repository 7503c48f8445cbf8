import { Redirect } from "expo-router";

// The root layout shows the gate in place of every route, so this one renders only after it.
export default function AgeGateRoute() {
  return <Redirect href="/" />;
}
