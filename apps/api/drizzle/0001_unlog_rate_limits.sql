-- Every request writes a counter. Unlogged, that write waits for no disk; a crash only resets the counters.
ALTER TABLE "rate_limits" SET UNLOGGED;
