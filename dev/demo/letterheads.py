"""Contact details and credentials. The phone numbers are in a range reserved for fiction."""

from faunaday.models.organisation import Organisation

CREDENTIALS_BY_EMAIL = {
    "amira@example.com": "BVSc MRCVS 0000000",
    "ines@example.com": "MSc Veterinary Physiotherapy",
}

# (phone, email, footer)
_DETAILS_BY_NAME = {
    "Haddad Vet": ("01632 960111", "haddad.vet@example.com", "Out of hours, call 01632 960999"),
    "Larkfield Cockers": ("01632 960222", "larkfield@example.com", "Breeding licence DB-0000"),
    "Meadow Kennels": ("01632 960333", "meadow@example.com", "Boarding licence AB-0000"),
    "Oakfield Pets": ("01632 960444", "oakfield@example.com", "Boarding licence AB-0001"),
    "Stride Physio": ("01632 960555", "stride@example.com", "We treat with your vet’s consent"),
    "Suds & Snips": ("01632 960666", "suds@example.com", "Free parking behind the salon"),
}


def add_letterhead(organisation: Organisation) -> None:
    if details := _DETAILS_BY_NAME.get(organisation.name):
        organisation.phone, organisation.email, organisation.document_footer = details
