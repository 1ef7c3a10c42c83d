families: [allergens, other-chemicals]
classes:
  - id: quaternary-ammoniums
    label: ammoniums quaternaires
    links: { RG-65: Ammonium quaternaires et leurs sels }
  - id: quaternary-disinfectants
    label: ammoniums quaternaires désinfectants
    links: { RG-66: ammoniums quaternaires et leurs dérivés }
entries:
  - name: chlorure de cétrimonium
    cas: { 112-02-7: tsca }
    synonyms:
      [
        cetrimonium chloride,
        chlorure de cétyltriméthylammonium,
        hexadecyltrimethylammonium chloride,
      ]
    classes: [quaternary-ammoniums]
  - name: chlorure de béhentrimonium
    cas: { 17301-53-0: tsca }
    synonyms: [behentrimonium chloride]
    classes: [quaternary-ammoniums]
  - name: chlorure de diméthyldioctadécylammonium
    cas: { 107-64-2: clp }
    synonyms: [dimethyldioctadecylammonium chloride, DODMAC]
    classes: [quaternary-ammoniums]
  - name: chlorure de glycidyltriméthylammonium
    cas: { 3033-77-0: clp }
    classes: [quaternary-ammoniums, skin-sensitisers]
  - name: hydroxyde de tétraméthylammonium
    cas: { 75-59-2: tsca }
    synonyms: [TMAH]
    classes: [quaternary-ammoniums]
  - name: ammoniums quaternaires
    synonyms:
      [quats, détergents cationiques, tensioactifs cationiques, quaternary ammonium compounds]
    classes:
      [
        quaternary-ammoniums,
        quaternary-disinfectants,
        skin-sensitisers,
        respiratory-sensitisers,
        biocidal-products,
      ]
  - name: chlorure de benzalkonium
    cas: { 63449-41-2: clp, 68391-01-5: tsca, 68424-85-1: tsca }
    synonyms: [benzalkonium, chlorure d'alkyldiméthylbenzylammonium, ADBAC, benzalkonium chloride]
    classes:
      [
        quaternary-ammoniums,
        quaternary-disinfectants,
        skin-sensitisers,
        respiratory-sensitisers,
        biocidal-products,
      ]
  - name: chlorure de didécyldiméthylammonium
    cas: { 7173-51-5: clp }
    synonyms: [DDAC, didecyldimethylammonium chloride]
    classes:
      [
        quaternary-ammoniums,
        quaternary-disinfectants,
        skin-sensitisers,
        respiratory-sensitisers,
        biocidal-products,
      ]
  - name: chlorure de lauryldiméthylbenzylammonium
    synonyms: [chlorure de benzododécinium, benzododecinium chloride]
    classes:
      [
        quaternary-ammoniums,
        quaternary-disinfectants,
        skin-sensitisers,
        respiratory-sensitisers,
        biocidal-products,
      ]
  - name: bromure de cétrimonium
    cas: { 57-09-0: tsca }
    synonyms: [cetrimonium bromide, CTAB, hexadecyltrimethylammonium bromide]
    classes:
      [
        quaternary-ammoniums,
        quaternary-disinfectants,
        skin-sensitisers,
        respiratory-sensitisers,
        biocidal-products,
      ]
  - name: chlorure de cétylpyridinium
    cas: { 123-03-5: sandre }
    synonyms: [cetylpyridinium chloride]
    classes:
      [
        quaternary-ammoniums,
        quaternary-disinfectants,
        skin-sensitisers,
        respiratory-sensitisers,
        biocidal-products,
      ]
  - name: chlorure de benzéthonium
    synonyms: [benzethonium chloride]
    classes:
      [
        quaternary-ammoniums,
        quaternary-disinfectants,
        skin-sensitisers,
        respiratory-sensitisers,
        biocidal-products,
      ]
  - name: glutaraldéhyde
    cas: { 111-30-8: clp }
    synonyms: [glutaral, aldéhyde glutarique, '1,5-pentanedial']
    classes: [skin-sensitisers, respiratory-sensitisers, biocidal-products]
    links: { RG-65: glutaraldéhyde, RG-66: émanations de glutaraldéhyde }
  - name: orthophtalaldéhyde
    cas: { 643-79-8: tsca }
    synonyms: [o-phtalaldéhyde, OPA]
    classes: [skin-sensitisers, respiratory-sensitisers, biocidal-products]
  - name: désinfectants sensibilisants
    synonyms:
      [
        produits de désinfection,
        antiseptiques,
        lingettes désinfectantes,
        spray désinfectant,
        détergent-désinfectant,
      ]
    classes: [skin-sensitisers, respiratory-sensitisers]
    links:
      RG-43: opérations de désinfection
      RA-28: travaux de désinfection
      RG-65: [Ammonium quaternaires et leurs sels, Glutaraldéhyde]
      RG-66: Travaux de désinfection et de stérilisation
  - name: oxyde d'éthylène
    cas: { 75-21-8: labour_code }
    synonyms: [ethylene oxide, oxirane, époxyéthane]
    classes: [skin-sensitisers, respiratory-sensitisers, biocidal-products]
    links: { RG-66: émanations d'oxyde d'éthylène }
  - name: chlorhexidine
    cas: { 55-56-1: sandre }
    classes: [skin-sensitisers, respiratory-sensitisers]
    links: { RG-66: chlorhexidine }
  - name: digluconate de chlorhexidine
    synonyms: [gluconate de chlorhexidine, chlorhexidine digluconate]
    classes: [skin-sensitisers, respiratory-sensitisers]
    links: { RG-66: chlorhexidine }
  - name: hexachlorophène
    cas: { 70-30-4: clp }
    classes: [respiratory-sensitisers]
    links: { RG-66: hexachlorophène }
  - name: chloramine T
    cas: { 127-65-1: clp }
    synonyms: [tosylchloramide sodique]
    classes: [respiratory-sensitisers, biocidal-products]
    links: { RG-66: chloramine T }
  - name: chloramines
    cas: { 10599-90-3: sandre, 10025-85-1: sandre }
    synonyms: [trichloramine, trichlorure d'azote, monochloramine]
    classes: [respiratory-sensitisers]
    links: { RG-66: la chloramine dans les piscines }
  - name: dodécyl-aminoéthyl glycine
    cas: { 6843-97-6: tsca }
    synonyms: [dodicine, dodicin]
    classes: [skin-sensitisers]
    links: { RG-65: dodécyl-aminoéthyl glycine }
  - name: isononanoyl oxybenzène sulfonate de sodium
    synonyms: [iso-NOBS]
    classes: [respiratory-sensitisers]
    links: { RG-66: isononanoyl oxybenzène sulfonate de sodium }
  - name: isothiazolinones
    classes: [skin-sensitisers]
    links: { RG-65: Benzisothiazoline-3-one, RG-66: benzisothiazoline-3-one et ses dérivés }
  - name: benzisothiazolinone
    cas: { 2634-33-5: clp }
    synonyms: ['1,2-benzisothiazol-3(2H)-one', benzisothiazoline-3-one, BIT]
    classes: [skin-sensitisers, respiratory-sensitisers]
    links: { RG-65: Benzisothiazoline-3-one, RG-66: benzisothiazoline-3-one et ses dérivés }
  - name: butylbenzisothiazolinone
    cas: { 4299-07-4: clp }
    synonyms: [BBIT, '2-n-butyl-benzo[d]isothiazol-3-one']
    classes: [skin-sensitisers]
    links: { RG-66: benzisothiazoline-3-one et ses dérivés }
  - name: méthylisothiazolinone
    cas: { 2682-20-4: clp }
    synonyms: [MIT, 2-méthyl-2H-isothiazol-3-one]
    classes: [skin-sensitisers]
  - name: méthylchloroisothiazolinone
    cas: { 26172-55-4: sandre }
    synonyms: [chlorométhylisothiazolinone, CMIT, 5-chloro-2-méthyl-2H-isothiazol-3-one]
    classes: [skin-sensitisers]
  - name: mélange CMIT/MIT
    cas: { 55965-84-9: clp }
    synonyms: [CMIT/MIT, MCI/MI, Kathon CG]
    classes: [skin-sensitisers]
  - name: octylisothiazolinone
    cas: { 26530-20-1: clp }
    synonyms: [OIT, octhilinone, 2-octyl-2H-isothiazol-3-one]
    classes: [skin-sensitisers]
  - name: dichlorooctylisothiazolinone
    cas: { 64359-81-5: clp }
    synonyms: [DCOIT]
    classes: [skin-sensitisers]
  - name: chlorocrésol
    cas: { 59-50-7: clp }
    synonyms: [4-chloro-3-méthylphénol]
    classes: [skin-sensitisers]
  - name: méthyldibromoglutaronitrile
    cas: { 35691-65-7: clp }
    synonyms: [MDBGN]
    classes: [skin-sensitisers]
