ADMIN_PROFILE = {"role": "admin", "displayName": "Giulia Bianchi", "company": "Studio Bianchi"}
SUPPLIER_PROFILE = {"role": "supplier", "displayName": "Marco Ferri", "company": "Idraulica Ferri", "trade": "Plumbing"}
