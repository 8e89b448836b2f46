import { useDispatch } from "react-redux";
import { readDevice } from "../store";

// The same `device` that the thunks use, so that views and writes share one clock.
export const useDevice = () => useDispatch()(readDevice());
