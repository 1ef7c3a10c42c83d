families: [plastics-resins, allergens]
classes:
  - id: acid-anhydrides
    label: anhydrides d'acides volatils
    links: { RG-66: anhydrides d'acides volatils }
entries:
  - name: anhydrides d'acides
    synonyms: [acid anhydrides]
    classes: [acid-anhydrides, skin-sensitisers, respiratory-sensitisers, epoxy-hardeners]
    links: { RG-66bis: anhydrides d'acides volatils suivants }
  - name: anhydride maléique
    cas: { 108-31-6: clp }
    synonyms: [maleic anhydride, 'furane-2,5-dione']
    classes: [acid-anhydrides, skin-sensitisers, respiratory-sensitisers]
  - name: anhydride succinique
    cas: { 108-30-5: clp }
    synonyms: [succinic anhydride]
    classes: [acid-anhydrides, skin-sensitisers, respiratory-sensitisers]
  - name: anhydride phtalique
    cas: { 85-44-9: clp }
    synonyms: [phthalic anhydride]
    classes: [acid-anhydrides, epoxy-hardeners, skin-sensitisers, respiratory-sensitisers]
    links: { RG-66bis: anhydrides phtaliques }
  - name: anhydride trimellitique
    cas: { 552-30-7: clp }
    synonyms: [trimellitic anhydride, TMA]
    classes: [acid-anhydrides, epoxy-hardeners, skin-sensitisers, respiratory-sensitisers]
    links: { RG-66bis: 'anhydrides phtaliques, triméllitiques' }
  - name: anhydride tétrachlorophtalique
    cas: { 117-08-8: clp }
    synonyms: [tetrachlorophthalic anhydride, TCPA]
    classes: [acid-anhydrides, epoxy-hardeners, skin-sensitisers, respiratory-sensitisers]
    links: { RG-66bis: tétrachlorophtaliques }
  - name: anhydride hexahydrophtalique
    cas: { 85-42-7: clp, 13149-00-3: clp, 14166-21-3: clp }
    synonyms: [hexahydrophthalic anhydride, HHPA]
    classes: [acid-anhydrides, epoxy-hardeners, skin-sensitisers, respiratory-sensitisers]
    links: { RG-66bis: hexahydrophtaliques }
  - name: anhydride himique
    cas: { 826-62-0: clp, 129-64-6: clp, 2746-19-2: clp }
    synonyms: [anhydride nadique, himic anhydride]
    classes: [acid-anhydrides, epoxy-hardeners, skin-sensitisers, respiratory-sensitisers]
    links: { RG-66bis: himiques }
  - name: anhydride tétrahydrophtalique
    cas: { 85-43-8: clp, 935-79-5: clp, 26266-63-7: clp }
    synonyms: [tetrahydrophthalic anhydride, THPA]
    classes: [acid-anhydrides, epoxy-hardeners, skin-sensitisers, respiratory-sensitisers]
  - name: anhydride méthyltétrahydrophtalique
    cas: { 11070-44-3: clp, 26590-20-5: clp, 34090-76-1: clp }
    synonyms: [MTHPA]
    classes: [acid-anhydrides, epoxy-hardeners, skin-sensitisers, respiratory-sensitisers]
  - name: anhydride méthylhexahydrophtalique
    cas: { 25550-51-0: clp, 19438-60-9: clp }
    synonyms: [MHHPA]
    classes: [acid-anhydrides, epoxy-hardeners, skin-sensitisers, respiratory-sensitisers]
  - name: dianhydride pyromellitique
    cas: { 89-32-7: clp }
    synonyms: [pyromellitic dianhydride, PMDA]
    classes: [acid-anhydrides, epoxy-hardeners, skin-sensitisers, respiratory-sensitisers]
