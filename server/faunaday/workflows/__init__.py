"""Operations that write to more than one domain, with the routes that trigger them."""
