import { prepareDatabase } from "@/scripts/tooling/commands";

void prepareDatabase();
