import { type Hobby, hobbySchema } from "@whittle/contract/records";
import { createRepository } from "../records/createRepository";
import { hobbies } from "./tables";

export const hobbyRepository = createRepository<Hobby>(hobbies, hobbySchema.keyof().options);
