"""The words that headers are made of, by meaning. A word may have several meanings.

The languages are English, Italian, French, German, Spanish, Dutch, Portuguese, Polish and Czech.
Plurals and compounds, such as "Telefonnummer", need no entry.
"""

_PHONE = """phone telephone tel ph mob mobile cell landline whatsapp telefono cellulare recapito
    portable fixe telefon handy mobil festnetz rufnummer móvil celular telefoon mobiel gsm telefone
    telemóvel telefonu"""
_EMAIL = "email mail courriel correo postaelettronica"
_ADDRESS = """address addr street indirizzo via adresse rue anschrift straße hausnummer dirección
    domicilio calle adres straat huisnummer morada endereço rua ulica adresa ulice"""
_ANIMALS = """pets animals dogs cats horses animali cani animaux chiens tiere haustiere hunde dieren
    mascotas animales perros animais"""
_DISEASES = """rabies distemper parvo parvovirus lepto leptospirosis bordetella kennel cough dhp
    dhpp dhppi dhlpp dapp da2pp fvrcp felv l2 l4 c3 c5 f3 flu influenza lyme tetanus myxomatosis rhd
    rabbia antirabbica rage tollwut staupe rabia raiva"""
_INTACT = "intact entire"
_ALIVE = "alive living"

WORDS_BY_TERM = {
    "client": """client customer cust owner guardian parent person buyer account household cliente
        clienti proprietario padrone propriétaire maître kunde besitzer halter eigentümer dueño
        propietario tutor klant eigenaar dono klient właściciel majitel""",
    "animal": f"""{_ANIMALS} pet animal patient guest dog puppy pup cat kitten horse animale
        paziente cane gatto chien chat tier haustier hund katze mascota paciente perro gato dier
        huisdier hond zwierzę zwierzęcia zvíře zvířete psa""",
    "plural": f"{_ANIMALS} names",
    "name": "name names nm nome nom nombre nominativo naam imię jméno",
    "full": "full formatted display completo complet vollständiger",
    "first": "first given christian",
    "last": "last family latest current famille ultimo ultima dernier dernière letzte",
    "forename": "forename fname prénom vorname vor voornaam",
    "surname": """surname lname cognome nachname familienname apellido achternaam sobrenome apelido
        nazwisko příjmení""",
    "call": "call ruf",
    "registered": "registered",
    "contact": "contact details reach contatto kontakt contacto",
    "phone": _PHONE,
    "email": _EMAIL,
    "address": _ADDRESS,
    "channel": f"{_PHONE} {_EMAIL} {_ADDRESS}",
    "locality": """city town village suburb neighborhood neighbourhood district county state
        province region country postcode zip pobox postalcode codepostal códigopostal città comune
        provincia cap ville pays ort wohnort stadt land plz postleitzahl ciudad localidad población
        cp plaats woonplaats cidade cep miasto město obec psč""",
    "primary": "primary main home physical day daytime preferred best privat casa paterno",
    "secondary": """secondary other alternative alternate alt work business office evening billing
        postal mailing shipping previous geschäftlich lavoro materno""",
    "label": "label type typ display",
    "emergency": "emergency emergenza urgence notfall emergencia",
    "consent": """consent opt opted optin optout subscribed subscription unsubscribe unsubscribed
        accept allow allowed permission receive send can ok reminder marketing newsletter gdpr
        consenso consentement einwilligung consentimiento acepta toestemming""",
    "negation": f"""{_INTACT} {_ALIVE} no not dont out optout unsubscribe unsubscribed non pas
        kein""",
    "species": "species specie espèce tierart especie soort gatunek druh",
    "type": "type kind tipo art",
    "breed": "breed razza race rasse raza ras raça rasa plemeno",
    "sex": "sex gender sesso sexe geschlecht sexo género geslacht płeć pohlaví",
    "neutered": f"""{_INTACT} neutered neuter spayed spay desexed altered fixed castrated sterilised
        sterilized sterilizzato castrato stérilisé castré kastriert esterilizado castrado
        gecastreerd""",
    "birth": """birth birthday dob born nascita nato naissance né geburt geburtstag geb geboren
        whelped foaled hatched nacimiento geboorte nascimento urodzenia narození""",
    "chip": "microchip chip transponder puce mikrochip czip čip čipu",
    "weight": "weight weighed wt peso poids gewicht waga váha",
    "weighed": "weighed",
    "unit": "kg kgs kilo kilogram g gram lb lbs pound oz",
    "colour": """colour color markings colore mantello couleur robe farbe capa kleur cor kolor
        barva""",
    "coat": "coat fell",
    "alert": "alert warning caution avviso alerte warnung alerta",
    "vet": "vet veterinarian veterinary veterinario vétérinaire tierarzt dierenarts",
    "practice": "practice clinic surgery hospital",
    "death": f"""{_ALIVE} death dead died deceased dod passedaway passing rip pts euthanised
        euthanized euthanasia morte morto decesso deceduto deceduta décès décédé tod verstorben
        gestorben sterbe fallecimiento fallecido fallecida defunción overleden óbito falecido""",
    "registration": "registration reg pedigree kc akc roi lof loe zuchtbuch registro",
    "vaccine": f"""{_DISEASES} vaccine vaccination vaccinated vacc vax booster shot jab immunisation
        immunization vaccino vaccinazione vaccin impfung impfstoff impf vacuna vacunación vaccinatie
        vacina""",
    "disease": _DISEASES,
    "given": "given administered done last latest ultimo ultima dernier dernière letzte",
    "due": """due next exp expire expiry expiration valid until renewal scadenza richiamo prossimo
        prossima rappel prochain fällig nächste gültig bis próxima vencimiento""",
    "date": "date dt data datum fecha",
    "status": "status",
    "id": "id ref reference key uuid code codice código",
    "number": "number no nr n num numero nummer numer číslo",
    "dam": "dam mother",
    "sire": "sire father",
    "notes": """note comment remark annotazioni osservazioni remarque commentaire notiz bemerkung
        anmerkung nota observaciones comentario opmerking observações uwagi poznámka""",
    "unrelated": """spouse partner assistant manager staff team employee groomer breeder supplier
        insurance referred fax pager middle maiden phonetic cause reason batch price service product
        stock appointment booking invoice payment setting mitarbeiter lieferant fornitori""",
    "filler": """of the s is has and or on in at by do to for value line extended electronic
        faunaday di del dell della e il de du d l la le et en électronique am des der und y
        electrónico van da what which your you we may""",
}
