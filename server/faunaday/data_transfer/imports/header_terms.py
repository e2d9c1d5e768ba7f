"""Column headers in English, Italian, French, German and Spanish."""

from faunaday.data_transfer.imports.folding import split_terms
from faunaday.data_transfer.imports.schemas import ImportField

# Words that say whose column it is. "Owner phone" and "Telefono cliente" are both "phone".
CLIENT_WORDS = split_terms(
    "client, clients, customer, customers, owner, owners, guardian, parent, cliente, clienti, "
    "clientes, proprietario, padrone, propriétaire, maître, Kunde, Kunden, Besitzer, Besitzers, "
    "Halter, Halters, Tierhalter, Eigentümer, dueño, propietario, tutor"
)
ANIMAL_WORDS = split_terms(
    "pet, pets, animal, animals, patient, dog, dogs, cat, cats, horse, animale, paziente, cane, "
    "gatto, lanimal, dellanimale, chien, chat, Tier, Tieres, Haustier, Hund, Hundes, Katze, "
    "mascota, paciente, perro, gato"
)
FILLER_WORDS = split_terms(
    "of, the, s, number, no, nr, n, num, numero, nummer, primary, main, secondary, other, "
    "alternative, alternate, home, work, line, di, del, della, de, du, d, l, la, des, der"
)

# A first name, a last name, a full name or an animal's name, depending on the other columns.
GENERIC_NAME_TERMS = split_terms("name, nome, nom, nombre")

TERMS_BY_FIELD = {
    ImportField.FULL_NAME: (
        "full name, contact name, pet owner, pet parent, first and last name, name and surname, "
        "nome e cognome, cognome e nome, nome cognome, nome completo, nominativo, nom complet, "
        "nom et prénom, prénom et nom, nom prénom, vollständiger Name, Vor- und Nachname, "
        "Kundenname, Besitzername, Haltername, nombre completo, nombre y apellidos"
    ),
    ImportField.FIRST_NAME: "first name, first, given name, forename, prénom, Vorname",
    ImportField.LAST_NAME: (
        "last name, last, surname, family name, cognome, nom de famille, Nachname, Familienname, "
        "apellido, apellidos"
    ),
    ImportField.PHONE: (
        "phone, telephone, tel, mobile, mobile phone, cell, cell phone, landline, contact number, "
        "contact phone, primary contact, whatsapp, telefono, cellulare, recapito telefonico, "
        "portable, téléphone portable, téléphone fixe, Telefon, Telefonnummer, Handy, Handynummer, "
        "Mobil, Mobiltelefon, Mobilnummer, Rufnummer, Festnetz, móvil, teléfono móvil, celular"
    ),
    ImportField.EMAIL: (
        "email, mail, email address, contact email, indirizzo email, posta elettronica, courriel, "
        "adresse email, adresse mail, E-Mail-Adresse, correo, correo electrónico"
    ),
    ImportField.ADDRESS: (
        "address, street, street address, postal address, mailing address, city, town, county, "
        "state, country, postcode, postal code, zip, zip code, indirizzo, via, città, comune, "
        "provincia, CAP, adresse, rue, ville, code postal, pays, Anschrift, Straße, Hausnummer, "
        "Ort, Wohnort, Stadt, PLZ, Postleitzahl, dirección, domicilio, calle, ciudad, localidad, "
        "población, código postal, CP"
    ),
    ImportField.EMERGENCY_CONTACT: (
        "emergency contact, emergency contact name, emergency contact phone, emergency phone, "
        "contatto di emergenza, contact d'urgence, Notfallkontakt, contacto de emergencia"
    ),
    ImportField.ACCEPTS_REMINDERS: "accepts reminders, send reminders",
    ImportField.ANIMAL_NAME: "call name, Tiername, Hundename, Rufname",
    ImportField.ANIMAL_LIST: (
        "pets, animals, dogs, cats, pet names, animal names, pets (breed), animali, cani, animaux, "
        "chiens, Tiere, Haustiere, Hunde, mascotas, animales, perros"
    ),
    ImportField.SPECIES: "species, type, kind, specie, tipo, espèce, Tierart, Art, especie",
    ImportField.BREED: "breed, razza, race, Rasse, raza",
    ImportField.SEX: "sex, gender, sesso, sexe, Geschlecht, sexo, género",
    ImportField.IS_NEUTERED: (
        "neutered, spayed, spayed/neutered, neutered/spayed, desexed, altered, fixed, sterilised, "
        "sterilized, sterilizzato, castrato, stérilisé, castré, kastriert, esterilizado, castrado"
    ),
    ImportField.BIRTH_DATE: (
        "birth date, date of birth, DOB, birthday, born, data di nascita, data nascita, nascita, "
        "nato il, date de naissance, naissance, né le, Geburtsdatum, Geburtstag, geboren, "
        "fecha de nacimiento, fecha nacimiento, nacimiento"
    ),
    ImportField.MICROCHIP: (
        "microchip, chip, microchip ID, chip ID, transponder, puce, puce électronique, "
        "Chipnummer, Mikrochip, Transpondernummer"
    ),
    ImportField.WEIGHT_KG: "weight, wt, peso, poids, Gewicht",
    ImportField.COAT_COLOR: (
        "colour, color, coat colour, coat color, colore, mantello, couleur, robe, Farbe, Fellfarbe"
    ),
    ImportField.ALERT_TEXT: "alert, alerts, warning, avviso, alerte, Warnung, alerta",
    ImportField.VET_CONTACT: (
        "vet, vet name, vet phone, vet contact, veterinarian, veterinario, vétérinaire, Tierarzt"
    ),
    ImportField.DECEASED_ON: (
        "date of death, deceased on, data di morte, data decesso, date de décès, Todesdatum, "
        "Sterbedatum, fecha de fallecimiento"
    ),
    ImportField.REGISTRATION_NUMBER: (
        "registration number, pedigree number, ROI, LOF, Zuchtbuchnummer, LOE, número de registro"
    ),
    ImportField.NOTES: (
        "notes, note, comments, comment, remarks, annotazioni, osservazioni, remarques, "
        "commentaire, commentaires, Notiz, Notizen, Bemerkung, Bemerkungen, Anmerkungen, notas, "
        "observaciones, comentarios"
    ),
    ImportField.CLIENT_REFERENCE: "Faunaday client ID",
    ImportField.ANIMAL_REFERENCE: "Faunaday animal ID",
    ImportField.DAM_REFERENCE: "Faunaday dam ID",
    ImportField.SIRE_REFERENCE: "Faunaday sire ID",
}
