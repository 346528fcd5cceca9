import { serveBuild } from "./staticServer";

void serveBuild("dist", Number(process.env.PORT ?? 4173)).then(({ address }) =>
  console.log(`Andén is at ${address}`)
);
