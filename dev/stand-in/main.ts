import {
  createStandInServer,
  STAND_IN_MODES,
} from "@/dev/stand-in/stand-in-server";

const port = Number(process.env.EXPO_PUBLIC_DEV_API_PORT ?? 8080);

createStandInServer().listen(port, () => {
  console.log(
    `Stand-in server on port ${port}. Switch modes with: curl -X POST localhost:${port}/mode/MODE (${STAND_IN_MODES.join(", ")})`,
  );
});
