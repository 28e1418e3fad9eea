import { Command } from "commander";

import { alignCommand } from "./commands/align";
import { flyoverCommand } from "./commands/flyover";
import { gpxCommand } from "./commands/gpx";
import { panoramaCommand } from "./commands/panorama";
import { regionCommand } from "./commands/region";
import { routeCommand } from "./commands/route";
import { terrainCommand } from "./commands/terrain";
import { trackCommand } from "./commands/track";
import { selectOfflineFile } from "./session";

const COMMANDS = [
  alignCommand,
  flyoverCommand,
  gpxCommand,
  panoramaCommand,
  regionCommand,
  routeCommand,
  terrainCommand,
  trackCommand,
];

const program = new Command("inspect")
  .description(
    "Runs the app's own code against the server at API_URL, and prints the result as JSON.",
  )
  .option(
    "--offline <file>",
    "read the map database that `region` wrote, and no network",
    selectOfflineFile,
  );
// Commander would otherwise reject an argument such as -43.6,170.1 as an unknown option.
for (const command of COMMANDS) program.addCommand(command.allowUnknownOption());

program.parseAsync().catch((error: unknown) => {
  console.error(`error: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
});
