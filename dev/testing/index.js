export * from "./adapters";
export * from "./api";
export * from "./render";
