import { pickResultsFile } from "./pickResultsFile";
import { playSound } from "./playSound";
import { storage } from "./storage";

export const deviceServices = { storage, pickResultsFile, playSound };
