export * from "../../apps/mobile/test/support/factories";
