import type { Coat } from "@faunaday/shared/domains/records/rules/coats";
import type { Species } from "@faunaday/shared/types/api";
import type { ImageRequireSource } from "react-native";

/** `npm run generate:artwork` renders these. The other species have one drawing each. */
export const COAT_BITMAPS: Partial<Record<Species, Record<Coat, ImageRequireSource>>> = {
  dog: {
    golden: require("../../../assets/species/dog-golden.png"),
    cream: require("../../../assets/species/dog-cream.png"),
    red: require("../../../assets/species/dog-red.png"),
    brown: require("../../../assets/species/dog-brown.png"),
    black: require("../../../assets/species/dog-black.png"),
    grey: require("../../../assets/species/dog-grey.png"),
  },
  cat: {
    golden: require("../../../assets/species/cat-golden.png"),
    cream: require("../../../assets/species/cat-cream.png"),
    red: require("../../../assets/species/cat-red.png"),
    brown: require("../../../assets/species/cat-brown.png"),
    black: require("../../../assets/species/cat-black.png"),
    grey: require("../../../assets/species/cat-grey.png"),
  },
  rabbit: {
    golden: require("../../../assets/species/rabbit-golden.png"),
    cream: require("../../../assets/species/rabbit-cream.png"),
    red: require("../../../assets/species/rabbit-red.png"),
    brown: require("../../../assets/species/rabbit-brown.png"),
    black: require("../../../assets/species/rabbit-black.png"),
    grey: require("../../../assets/species/rabbit-grey.png"),
  },
  horse: {
    golden: require("../../../assets/species/horse-golden.png"),
    cream: require("../../../assets/species/horse-cream.png"),
    red: require("../../../assets/species/horse-red.png"),
    brown: require("../../../assets/species/horse-brown.png"),
    black: require("../../../assets/species/horse-black.png"),
    grey: require("../../../assets/species/horse-grey.png"),
  },
};
