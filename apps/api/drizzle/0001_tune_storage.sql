-- Every request writes a counter. Unlogged, that write waits for no disk; a crash only resets the counters.
ALTER TABLE "rate_limits" SET UNLOGGED;
--> statement-breakpoint
-- A replay can update every player at once. With room in each page, that touches no index.
ALTER TABLE "players" SET (fillfactor = 50);
