import type { components } from "./schema.generated";

export type Schemas = components["schemas"];

export type ErrorCode = Schemas["ErrorCode"];
export type Profile = Schemas["Profile"];
export type Point = Schemas["Point"];
export type Landmarks = Schemas["Landmarks"];
export type SpineLengths = Schemas["SpineLengths"];
export type Reason = Schemas["Reason"];
