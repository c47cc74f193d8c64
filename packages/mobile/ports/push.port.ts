export type PushPorts = object;
