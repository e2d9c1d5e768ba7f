export { BreedingSplitView as default } from "@/features/breeding/BreedingSplitView";
