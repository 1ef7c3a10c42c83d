families: [other-chemicals]
classes:
  - id: aromatic-amines
    label: amines aromatiques et leurs dérivés
    links: { RG-15: 'amines aromatiques, leurs sels', RG-15bis: 'amines aromatiques, leurs sels' }
entries:
  - name: amines aromatiques
    synonyms: [arylamines, aromatic amines]
    classes: [aromatic-amines, skin-sensitisers]
    links: { RG-15ter: amines aromatiques suivantes et leurs sels }
  - name: 4-aminobiphényle
    cas: { 92-67-1: clp }
    synonyms: [xénylamine, 4-aminodiphényle, 4-aminobiphenyl]
    classes: [aromatic-amines]
    links: { RG-15ter: 4-aminobiphényle et sels }
  - name: benzidine
    cas: { 92-87-5: clp }
    synonyms: ["4,4'-diaminobiphényle", "4,4'-diaminodiphényle"]
    classes: [aromatic-amines]
    links: { RG-15ter: "4,4'-diaminobiphényle et sels (benzidine)" }
  - name: benzidine (sels)
    cas: { 531-85-1: clp, 531-86-2: clp, 21136-70-9: clp, 36341-27-2: clp }
    synonyms: [dichlorhydrate de benzidine, sulfate de benzidine]
    classes: [aromatic-amines]
    links: { RG-15ter: "4,4'-diaminobiphényle et sels (benzidine)" }
  - name: 2-naphtylamine
    cas: { 91-59-8: clp }
    synonyms: [bêta-naphtylamine, 2-naphthylamine, 2-aminonaphtalène]
    classes: [aromatic-amines]
    links: { RG-15ter: 2-naphtylamine et sels }
  - name: 2-naphtylamine (sels)
    cas: { 553-00-4: clp, 612-52-2: clp }
    classes: [aromatic-amines]
    links: { RG-15ter: 2-naphtylamine et sels }
  - name: 4,4'-méthylènebis(2-chloroaniline)
    cas: { 101-14-4: clp }
    synonyms:
      [
        MBOCA,
        MOCA,
        "2,2'-dichloro-4,4'-méthylènedianiline",
        "3,3'-dichloro-4,4'-diaminodiphénylméthane",
      ]
    classes: [aromatic-amines]
    links: { RG-15ter: "4,4'-méthylène bis (2-chloroaniline) et sels (MBOCA)" }
  - name: o-dianisidine
    cas: { 119-90-4: clp }
    synonyms: ["3,3'-diméthoxybenzidine", dianisidine, ortho-dianisidine]
    classes: [aromatic-amines]
    links: { RG-15ter: "3,3'-diméthoxybenzidine et sels (o-dianisidine)" }
  - name: dichlorhydrate d'o-dianisidine
    classes: [aromatic-amines]
    links: { RG-15ter: "3,3'-diméthoxybenzidine et sels (o-dianisidine)" }
  - name: o-tolidine
    cas: { 119-93-7: sandre }
    synonyms: ["3,3'-diméthylbenzidine", tolidine, ortho-tolidine]
    classes: [aromatic-amines]
    links: { RG-15ter: "3,3'-diméthylbenzidine et sels (o-tolidine)" }
  - name: o-tolidine (sels)
    cas: { 612-82-8: clp, 64969-36-4: clp, 74753-18-7: clp }
    synonyms: [dichlorhydrate d'o-tolidine]
    classes: [aromatic-amines]
    links: { RG-15ter: "3,3'-diméthylbenzidine et sels (o-tolidine)" }
  - name: o-toluidine
    cas: { 95-53-4: labour_code }
    synonyms: [2-méthylaniline, ortho-toluidine, 2-aminotoluène, 2-toluidine]
    classes: [aromatic-amines]
    links: { RG-15ter: 2-méthylaniline et sels (o-toluidine) }
  - name: toluidine
    cas: { 26915-12-8: sandre }
    synonyms: [toluidine (mélange d'isomères)]
    classes: [aromatic-amines]
    links: { RG-15ter: 2-méthylaniline et sels (o-toluidine) }
  - name: chlorhydrate d'o-toluidine
    cas: { 636-21-5: tsca }
    classes: [aromatic-amines]
    links: { RG-15ter: 2-méthylaniline et sels (o-toluidine) }
  - name: 4-chloro-o-toluidine
    cas: { 95-69-2: clp, 3165-93-3: clp }
    synonyms: [4-chloro-2-méthylaniline, p-chloro-o-toluidine, 4-chloro-o-toluidine hydrochloride]
    classes: [aromatic-amines]
    links: { RG-15ter: 4-chloro-2-méthylaniline et sels (p-chloro-o-toluidine) }
  - name: aniline
    cas: { 62-53-3: sandre }
    synonyms: [aminobenzène, phénylamine, benzénamine]
    classes: [aromatic-amines, skin-sensitisers]
  - name: chlorhydrate d'aniline
    cas: { 142-04-1: tsca }
    synonyms: [aniline hydrochloride]
    classes: [aromatic-amines, skin-sensitisers]
  - name: N-méthylaniline
    cas: { 100-61-8: clp }
    classes: [aromatic-amines]
  - name: N-éthylaniline
    cas: { 103-69-5: clp }
    classes: [aromatic-amines]
  - name: N,N-diméthylaniline
    cas: { 121-69-7: clp }
    classes: [aromatic-amines]
  - name: N,N-diéthylaniline
    cas: { 91-66-7: clp }
    classes: [aromatic-amines]
  - name: m-toluidine
    cas: { 108-44-1: clp }
    synonyms: [3-méthylaniline, méta-toluidine]
    classes: [aromatic-amines]
  - name: p-toluidine
    cas: { 106-49-0: clp }
    synonyms: [4-méthylaniline, para-toluidine]
    classes: [aromatic-amines, skin-sensitisers]
  - name: N,N-diméthyl-p-toluidine
    cas: { 99-97-8: clp }
    synonyms: [DMPT]
    classes: [aromatic-amines]
  - name: 2,4-xylidine
    cas: { 95-68-1: sandre }
    synonyms: ['2,4-diméthylaniline']
    classes: [aromatic-amines]
  - name: 2,6-xylidine
    cas: { 87-62-7: clp }
    synonyms: ['2,6-diméthylaniline']
    classes: [aromatic-amines]
  - name: 2,4,5-triméthylaniline
    cas: { 137-17-7: clp }
    classes: [aromatic-amines]
  - name: o-anisidine
    cas: { 90-04-0: clp }
    synonyms: [2-méthoxyaniline]
    classes: [aromatic-amines]
  - name: p-anisidine
    cas: { 104-94-9: clp }
    synonyms: [4-méthoxyaniline]
    classes: [aromatic-amines]
  - name: p-phénétidine
    cas: { 156-43-4: clp }
    synonyms: [4-éthoxyaniline]
    classes: [aromatic-amines, skin-sensitisers]
  - name: p-crésidine
    cas: { 120-71-8: clp }
    synonyms: [6-méthoxy-m-toluidine]
    classes: [aromatic-amines]
  - name: 2-chloroaniline
    cas: { 95-51-2: pubchem }
    synonyms: [o-chloroaniline]
    classes: [aromatic-amines]
  - name: 3-chloroaniline
    cas: { 108-42-9: pubchem }
    synonyms: [m-chloroaniline]
    classes: [aromatic-amines]
  - name: 4-chloroaniline
    cas: { 106-47-8: clp }
    synonyms: [p-chloroaniline]
    classes: [aromatic-amines, skin-sensitisers]
  - name: 3,4-dichloroaniline
    cas: { 95-76-1: clp }
    classes: [aromatic-amines, skin-sensitisers]
  - name: 2-nitroaniline
    cas: { 88-74-4: clp }
    synonyms: [o-nitroaniline]
    classes: [aromatic-amines]
  - name: 3-nitroaniline
    cas: { 99-09-2: clp }
    synonyms: [m-nitroaniline]
    classes: [aromatic-amines]
  - name: 4-nitroaniline
    cas: { 100-01-6: clp }
    synonyms: [p-nitroaniline, paranitraniline]
    classes: [aromatic-amines]
  - name: 2,4-dinitroaniline
    cas: { 97-02-9: clp }
    classes: [aromatic-amines]
  - name: 5-nitro-o-toluidine
    cas: { 99-55-8: clp }
    classes: [aromatic-amines]
  - name: tétryl
    cas: { 479-45-8: clp }
    synonyms: ['N-méthyl-N,2,4,6-tétranitroaniline']
    classes: [aromatic-amines, skin-sensitisers]
  - name: acide sulfanilique
    cas: { 121-57-3: clp }
    synonyms: [sulphanilic acid, acide 4-aminobenzènesulfonique]
    classes: [aromatic-amines, skin-sensitisers]
  - name: acide métanilique
    cas: { 121-47-1: clp }
    synonyms: [metanilic acid]
    classes: [aromatic-amines]
  - name: 1-naphtylamine
    cas: { 134-32-7: clp }
    synonyms: [alpha-naphtylamine, 1-naphthylamine]
    classes: [aromatic-amines]
  - name: 1,5-naphtalènediamine
    cas: { 2243-62-1: clp }
    synonyms: ['1,5-naphthylenediamine']
    classes: [aromatic-amines]
  - name: N-phényl-1-naphtylamine
    cas: { 90-30-2: clp }
    synonyms: [phényl-alpha-naphtylamine, N-1-naphthylaniline]
    classes: [aromatic-amines, skin-sensitisers]
  - name: N-phényl-2-naphtylamine
    cas: { 135-88-6: clp }
    synonyms: [phényl-bêta-naphtylamine, PBNA, N-phenyl-2-naphthylamine]
    classes: [aromatic-amines, skin-sensitisers]
  - name: diphénylamine
    cas: { 122-39-4: clp }
    synonyms: [N-phénylaniline]
    classes: [aromatic-amines]
  - name: 4-aminodiphénylamine
    cas: { 101-54-2: pubchem }
    synonyms: [N-phényl-p-phénylènediamine]
    classes: [aromatic-amines, skin-sensitisers]
  - name: N-nitrosodiphénylamine
    cas: { 86-30-6: sandre }
    classes: [aromatic-amines]
  - name: 3,3'-dichlorobenzidine
    cas: { 91-94-1: clp }
    classes: [aromatic-amines, skin-sensitisers]
  - name: 4,4'-méthylènedianiline
    cas: { 101-77-9: clp }
    synonyms: [MDA, "4,4'-diaminodiphénylméthane", DDM]
    classes: [aromatic-amines, epoxy-hardeners, skin-sensitisers]
  - name: 4,4'-méthylènedi-o-toluidine
    cas: { 838-88-0: clp }
    classes: [aromatic-amines, skin-sensitisers]
  - name: 4,4'-oxydianiline
    cas: { 101-80-4: sandre }
    classes: [aromatic-amines]
  - name: 4,4'-thiodianiline
    cas: { 139-65-1: pubchem }
    classes: [aromatic-amines]
  - name: 4,4'-diaminodiphénylsulfone
    cas: { 80-08-0: clp }
    synonyms: [dapsone, DDS]
    classes: [aromatic-amines, epoxy-hardeners]
  - name: diéthyltoluènediamine
    cas: { 68479-98-1: clp }
    synonyms: [DETDA, diéthylméthylbenzènediamine]
    classes: [aromatic-amines, epoxy-hardeners]
  - name: 2,4-toluènediamine
    cas: { 95-80-7: clp }
    synonyms: ['2,4-diaminotoluène', 4-méthyl-m-phénylènediamine]
    classes: [aromatic-amines, skin-sensitisers]
  - name: 2,6-toluènediamine
    cas: { 823-40-5: clp }
    synonyms: ['2,6-diaminotoluène']
    classes: [aromatic-amines, skin-sensitisers]
  - name: m-phénylènediamine
    cas: { 108-45-2: clp }
    synonyms: [métaphénylènediamine, '1,3-diaminobenzène']
    classes: [aromatic-amines, epoxy-hardeners, skin-sensitisers]
  - name: o-phénylènediamine
    cas: { 95-54-5: clp }
    synonyms: [orthophénylènediamine, '1,2-diaminobenzène']
    classes: [aromatic-amines, skin-sensitisers]
  - name: 4-aminoazobenzène
    cas: { 60-09-3: clp }
    synonyms: [p-aminoazobenzène]
    classes: [aromatic-amines, skin-sensitisers]
  - name: o-aminoazotoluène
    cas: { 97-56-3: clp }
    classes: [aromatic-amines, skin-sensitisers]
  - name: métol
    cas: { 55-55-0: clp }
    synonyms: [sulfate de 4-méthylaminophénol, génol]
    classes: [aromatic-amines, skin-sensitisers]
  - name: révélateurs chromogènes
    cas: { 2051-79-8: clp, 25646-71-3: clp, 25646-77-9: clp }
    synonyms: [CD-2, CD-3]
    classes: [aromatic-amines, skin-sensitisers]
  - name: benzocaïne
    cas: { 94-09-7: sandre }
    synonyms: [4-aminobenzoate d'éthyle]
    classes: [aromatic-amines, skin-sensitisers]
  - name: procaïne
    synonyms: [novocaïne]
    classes: [aromatic-amines, skin-sensitisers]
  - name: sulfanilamide
    cas: { 63-74-1: sandre }
    synonyms: [4-aminobenzènesulfonamide]
    classes: [aromatic-amines, skin-sensitisers]
