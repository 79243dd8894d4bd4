import { createContext } from "react";

/** Holds `{ storage, pickResultsFile, playSound }`, supplied by the entry point. */
export const ServicesContext = createContext(null);
