"""The names and breeds that Oakfield's clients and animals are generated from."""

# ruff: noqa: SIM905 (a list literal would be formatted as one name a line)

from typing import NamedTuple

from faunaday.models.animal import Species

# The two lengths are coprime, so cycling through both lists repeats no full name.
FIRST_NAMES = """
    Hannah Sam Ivy Emma Kenji Theo Ravi Ruth Freya Aisha Elliot Callum Owen Marta Daniel Beth
    Priya George Zoë Niamh Oliver Chloe Yusuf Margaret Tom Lucy Arjun Siân Peter Grace Mateo
    Helen Kwame Isla Robert Mei Jack Nora Stuart Amelia Piotr Joanne Hamish Leila Colin Rosa
    Martin Esme Tariq Judith Finn Carol Andrés
""".split()
LAST_NAMES = """
    Clarke Okafor Shaw Hall Mori Marsh Menon Adeyemi Lund Bello Ward Frost Reid Silva Osei
    Kendall Shah Finch Walsh O'Brien Green Barnes Demir Ashworth Jones Smith Patel Pritchard
    Novak Mensah García Baxter Boateng MacLeod Turner Chen Mercer Haddad Dunn Fletcher Kowalski
    Lambert Gordon Rahman Webb Quinn Hughes Nightingale Hussain Goldberg Murphy Yates Romero
    Bennett Cooper Davies Ellis Foster Gill Harper Ingram Jarvis Khan Lloyd Morgan Nguyen Oakley
    Parker Rowe Singh Thornton Underwood Vaughan Wood Young Abbott Brooks Chapman Dawson Evans
    Fraser Griffiths Holt Iqbal Jenkins King Lewis Müller Newman Palmer Russo Spencer Taylor
    Watts Wilson Archer Bishop Costa Dixon Edwards Ford Gibson Hart Knight Lane Moss Norris
    Pearce Rhodes Sutton Tucker Wells Lloyd-Price
""".split()
MALE_ANIMAL_NAMES = """
    Biscuit Jasper Teddy Max Hugo Ralph Bear Loki Milo Alfie Archie Buddy Bailey Oscar Monty
    Otis Bruno Winston Ziggy Murphy Reggie Barney Dexter Frank Louie Stanley Rufus Toby Bertie
    Charlie Cooper Dougal Eddie Fergus Gus Harvey Jarvis Kipper Leo Marley Nelson Ollie Percy
    Rex Rolo Scout Sid Ted Wilf Woody Basil Chester Digby
""".split()
FEMALE_ANIMAL_NAMES = """
    Crumble Nell Poppy Lola Juno Skye Tilly Bonnie Olive Honey Bella Luna Ruby Coco Rosie Nala
    Molly Daisy Willow Pepper Maple Dot Hazel Mabel Millie Betty Cleo Dolly Elsie Fern Flo
    Gracie Holly Indie Jess Kiki Lexi Lottie Maggie Meg Minnie Missy Peggy Penny Pip Roxy Sadie
    Suki Tess Winnie Zara
""".split()

STREETS = ["Mill Lane", "Church Road", "Orchard Close", "The Street", "Station Road", "Oak Drive"]
TOWNS = ["Ashford", "Wye", "Kennington", "Charing", "Challock"]
VET_CONTACTS = ["Stour Valley Vets, 01632 960118", "Downs Road Surgery, 01632 960457"]


class Breed(NamedTuple):
    name: str
    weight_kg: float
    coat_colors: list[str]
    needs_clipping: bool = False
    species: Species = Species.DOG


BREEDS = [
    Breed("Cockapoo", 9, ["Apricot", "Red", "Black", "Cream"], needs_clipping=True),
    Breed("Poodle", 21, ["Cream", "Black", "Silver"], needs_clipping=True),
    Breed("Labrador", 30, ["Black", "Yellow", "Chocolate"]),
    Breed("Schnauzer", 8, ["Grey", "Black"], needs_clipping=True),
    Breed("Ragdoll", 5, ["Cream", "Blue"], species=Species.CAT),
    Breed("Cocker Spaniel", 13, ["Golden", "Blue roan", "Liver"], needs_clipping=True),
    Breed("Border Collie", 18, ["Black and white", "Blue merle"]),
    Breed("Cavapoo", 7, ["Red", "Apricot", "Tricolour"], needs_clipping=True),
    Breed("Shih Tzu", 6, ["Gold and white", "Grey"], needs_clipping=True),
    Breed("Golden Retriever", 30, ["Golden", "Cream"]),
    Breed("Westie", 8, ["White"], needs_clipping=True),
    Breed("Labradoodle", 24, ["Apricot", "Chocolate", "Black"], needs_clipping=True),
    Breed("Dachshund", 8, ["Black and tan", "Red"]),
    Breed("Springer Spaniel", 20, ["Liver and white", "Black and white"], needs_clipping=True),
    Breed("Bichon Frise", 5, ["White"], needs_clipping=True),
    Breed("Beagle", 13, ["Tricolour", "Tan and white"]),
    Breed("Border Terrier", 7, ["Grizzle", "Red"], needs_clipping=True),
    Breed("Yorkshire Terrier", 3, ["Blue and tan"], needs_clipping=True),
    Breed("German Shepherd", 33, ["Black and tan", "Sable"]),
    Breed("Goldendoodle", 26, ["Golden", "Cream"], needs_clipping=True),
    Breed("Maine Coon", 7, ["Brown tabby", "Ginger"], species=Species.CAT),
    Breed("Lhasa Apso", 7, ["Golden", "Grey"], needs_clipping=True),
    Breed("Maltipoo", 4, ["White", "Apricot"], needs_clipping=True),
    Breed("Crossbreed", 17, ["Brindle", "Tan", "Black"]),
    Breed("Airedale", 25, ["Black and tan"], needs_clipping=True),
    Breed("Tibetan Terrier", 11, ["Black and white", "Sable"], needs_clipping=True),
]
