"""Records a medicine, and offers it to the animal's open stays."""
