import ipaddress

# One subscriber controls every address of an IPv6 network of this size.
IPV6_PREFIX_LENGTH = 64


def normalise_client_address(host: str) -> str:
    """Return the address or network by which rate limits count the client at host."""
    try:
        address = ipaddress.IPv6Address(host)
    except ValueError:
        return host
    if address.ipv4_mapped is not None:
        return str(address.ipv4_mapped)
    return str(ipaddress.IPv6Network((int(address), IPV6_PREFIX_LENGTH), strict=False))
