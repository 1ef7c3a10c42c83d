families: [pesticides]
entries:
  - name: pyréthrines
    cas: { 8003-34-7: sandre }
    synonyms: [extrait de pyrèthre, pyréthrines naturelles, pyrethrins]
    classes: [pesticides]
    links:
      RG-66: pyrèthres
      RA-45: Manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits
  - name: pyréthrinoïdes
    synonyms: [pyréthrinoïdes de synthèse, pyréthroïdes, pyrethroids]
    classes: [pesticides]
  - name: néonicotinoïdes
    synonyms: [neonicotinoids]
    classes: [pesticides]
  - name: abamectine
    cas: { 71751-41-2: sandre, 65195-55-3: ephy }
    synonyms: [abamectin, avermectine B1, Vertimec]
    classes: [pesticides]
  - name: acéquinocyl
    cas: { 57960-19-7: sandre }
    classes: [pesticides, skin-sensitisers]
  - name: acétamipride
    cas: { 135410-20-7: sandre, 160430-64-8: ephy }
    synonyms: [acetamiprid]
    classes: [pesticides]
  - name: acrinathrine
    cas: { 101007-06-1: sandre }
    synonyms: [acrinathrin]
    classes: [pesticides]
  - name: alléthrine
    cas: { 584-79-2: c3po, 84030-86-4: clp, 28434-00-6: clp }
    synonyms: [allethrin, bioalléthrine, S-bioalléthrine, esbiothrine]
    classes: [pesticides]
  - name: alpha-cyperméthrine
    cas: { 67375-30-8: sandre }
    synonyms: [alphaméthrine, Fastac]
    classes: [pesticides]
  - name: amitraze
    cas: { 33089-61-1: sandre }
    synonyms: [amitraz]
    classes: [pesticides, skin-sensitisers]
  - name: azadirachtine
    cas: { 11141-17-6: sandre }
    synonyms: [azadirachtin]
    classes: [pesticides]
  - name: azocyclotin
    cas: { 41083-11-8: sandre }
    classes: [pesticides]
  - name: bensultap
    cas: { 17606-31-4: sandre }
    classes: [pesticides]
  - name: benzoximate
    cas: { 29104-30-1: sandre }
    classes: [pesticides]
  - name: bifénazate
    cas: { 149877-41-8: sandre }
    classes: [pesticides, skin-sensitisers]
  - name: bifenthrine
    cas: { 82657-04-3: sandre }
    synonyms: [bifenthrin, Talstar]
    classes: [pesticides, skin-sensitisers]
  - name: bioresméthrine
    cas: { 28434-01-7: sandre }
    synonyms: [bioresmethrin]
    classes: [pesticides]
  - name: bromopropylate
    cas: { 18181-80-1: sandre }
    classes: [pesticides]
  - name: buprofézine
    cas: { 69327-76-0: sandre, 953030-84-7: ephy }
    synonyms: [buprofezin]
    classes: [pesticides]
  - name: butoxyde de pipéronyle
    cas: { 51-03-6: sandre }
    synonyms: [piperonyl butoxide]
    classes: [pesticides]
  - name: cartap
    cas: { 15263-53-3: clp, 15263-52-2: clp }
    classes: [pesticides]
  - name: chlorantraniliprole
    cas: { 500008-45-7: sandre }
    synonyms: [Coragen]
    classes: [pesticides]
  - name: chlordiméforme
    cas: { 6164-98-3: sandre }
    synonyms: [chlordimeform]
    classes: [pesticides]
  - name: chlorfénapyr
    cas: { 122453-73-0: sandre }
    classes: [pesticides]
  - name: chlorfenson
    cas: { 80-33-1: clp }
    classes: [pesticides]
  - name: chlorfluazuron
    cas: { 71422-67-8: sandre }
    classes: [pesticides]
  - name: chlorobenzilate
    cas: { 510-15-6: sandre }
    classes: [pesticides]
  - name: chloropropylate
    cas: { 5836-10-2: sandre }
    classes: [pesticides]
  - name: chromafénozide
    cas: { 143807-66-3: sandre }
    classes: [pesticides]
  - name: clofentézine
    cas: { 74115-24-5: sandre }
    classes: [pesticides]
  - name: clothianidine
    cas: { 210880-92-5: sandre }
    synonyms: [clothianidin]
    classes: [pesticides]
  - name: cyantraniliprole
    cas: { 736994-63-1: sandre }
    classes: [pesticides]
  - name: cyflumétofène
    cas: { 400882-07-7: sandre }
    synonyms: [cyflumetofen]
    classes: [pesticides, skin-sensitisers]
  - name: cyfluthrine
    cas: { 68359-37-5: clp }
    synonyms: [cyfluthrin, Baythroid]
    classes: [pesticides]
  - name: bêta-cyfluthrine
    cas: { 1820573-27-0: sandre }
    synonyms: [beta-cyfluthrin]
    classes: [pesticides]
  - name: cyhalothrine
    cas: { 68085-85-8: pubchem }
    synonyms: [cyhalothrin]
    classes: [pesticides]
  - name: gamma-cyhalothrine
    cas: { 76703-62-3: c3po }
    synonyms: [gamma-cyhalothrin]
    classes: [pesticides]
  - name: lambda-cyhalothrine
    cas: { 91465-08-6: sandre }
    synonyms: [lambda-cyhalothrin, Karaté Zéon]
    classes: [pesticides]
  - name: cyhexatin
    cas: { 13121-70-5: c3po }
    classes: [pesticides]
  - name: cyperméthrine
    cas: { 52315-07-8: clp }
    synonyms: [cypermethrin]
    classes: [pesticides, skin-sensitisers]
  - name: zêta-cyperméthrine
    cas: { 97955-44-7: sandre }
    synonyms: [zeta-cypermethrin]
    classes: [pesticides]
  - name: cyromazine
    cas: { 66215-27-8: sandre }
    classes: [pesticides]
  - name: deltaméthrine
    cas: { 52918-63-5: sandre }
    synonyms: [deltamethrin, Décis, K-Obiol]
    classes: [pesticides]
  - name: diflubenzuron
    cas: { 35367-38-5: sandre }
    synonyms: [Dimilin]
    classes: [pesticides]
  - name: dinotéfurane
    cas: { 165252-70-0: sandre }
    synonyms: [dinotefuran]
    classes: [pesticides]
  - name: benzoate d'émamectine
    cas: { 155569-91-8: sandre }
    synonyms: [émamectine, emamectin benzoate]
    classes: [pesticides]
  - name: esfenvalérate
    cas: { 66230-04-4: sandre }
    synonyms: [Sumi-Alpha]
    classes: [pesticides, skin-sensitisers]
  - name: étofenprox
    cas: { 80844-07-1: sandre }
    classes: [pesticides]
  - name: étoxazole
    cas: { 153233-91-1: sandre }
    synonyms: [etoxazol]
    classes: [pesticides]
  - name: fénazaflor
    cas: { 14255-88-0: sandre }
    classes: [pesticides]
  - name: fénazaquine
    cas: { 120928-09-8: sandre }
    synonyms: [fenazaquin]
    classes: [pesticides]
  - name: oxyde de fenbutatin
    cas: { 13356-08-6: sandre }
    synonyms: [fenbutatin oxide]
    classes: [pesticides]
  - name: fénothiocarbe
    cas: { 62850-32-2: sandre }
    synonyms: [fenothiocarb]
    classes: [pesticides]
  - name: fénoxycarbe
    cas: { 72490-01-8: c3po, 79127-80-3: sandre }
    synonyms: [fenoxycarb, Insegar]
    classes: [pesticides]
  - name: fenpropathrine
    cas: { 64257-84-7: ephy, 39515-41-8: sandre }
    synonyms: [fenpropathrin]
    classes: [pesticides]
  - name: fenpyroximate
    cas: { 111812-58-9: c3po, 134098-61-6: sandre }
    classes: [pesticides, skin-sensitisers]
  - name: fenson
    cas: { 80-38-6: sandre }
    synonyms: [fénizon]
    classes: [pesticides]
  - name: fenvalérate
    cas: { 51630-58-1: ephy }
    classes: [pesticides]
  - name: fipronil
    cas: { 120068-37-3: sandre }
    synonyms: [Régent TS]
    classes: [pesticides]
  - name: flonicamide
    cas: { 158062-67-0: sandre }
    synonyms: [flonicamid, Teppeki]
    classes: [pesticides]
  - name: flubendiamide
    cas: { 272451-65-7: sandre }
    classes: [pesticides]
  - name: flubenzimine
    cas: { 37893-02-0: sandre }
    classes: [pesticides]
  - name: flucythrinate
    cas: { 70124-77-5: sandre }
    classes: [pesticides]
  - name: flufénoxuron
    cas: { 101463-69-8: sandre }
    classes: [pesticides]
  - name: flupyradifurone
    cas: { 951659-40-8: sandre }
    classes: [pesticides]
  - name: tau-fluvalinate
    cas: { 102851-06-9: c3po }
    synonyms: [Mavrik, Klartan]
    classes: [pesticides]
  - name: hexaflumuron
    cas: { 86479-06-3: sandre }
    classes: [pesticides]
  - name: hexythiazox
    cas: { 78587-05-0: sandre }
    classes: [pesticides]
  - name: hydraméthylnone
    cas: { 67485-29-4: sandre }
    synonyms: [hydramethylnon]
    classes: [pesticides]
  - name: imidaclopride
    cas: { 138261-41-3: sandre }
    synonyms: [imidacloprid, Gaucho, Confidor]
    classes: [pesticides]
  - name: indoxacarbe
    cas: { 173584-44-6: c3po, 144171-61-9: sandre }
    synonyms: [indoxacarb]
    classes: [pesticides, skin-sensitisers]
  - name: lufénuron
    cas: { 103055-07-8: sandre }
    classes: [pesticides, skin-sensitisers]
  - name: métaflumizone
    cas: { 139968-49-3: sandre }
    classes: [pesticides]
  - name: métaldéhyde
    cas: { 108-62-3: sandre, 9002-91-9: ephy }
    classes: [pesticides]
  - name: méthoprène
    cas: { 40596-69-8: sandre }
    classes: [pesticides]
  - name: méthoxyfénozide
    cas: { 161050-58-4: sandre }
    classes: [pesticides]
  - name: milbémectine
    cas: { 51596-10-2: sandre, 51596-11-3: ephy }
    synonyms: [milbemectin]
    classes: [pesticides]
  - name: nicotine à usage insecticide
    cas: { 54-11-5: clp }
    classes: [pesticides]
  - name: novaluron
    cas: { 116714-46-6: sandre }
    classes: [pesticides]
  - name: perméthrine
    cas: { 52645-53-1: sandre }
    synonyms: [permethrin]
    classes: [pesticides, skin-sensitisers]
  - name: propargite
    cas: { 2312-35-8: sandre }
    synonyms: [Omite]
    classes: [pesticides]
  - name: pymétrozine
    cas: { 123312-89-0: sandre }
    classes: [pesticides]
  - name: pyridabène
    cas: { 96489-71-3: sandre }
    synonyms: [pyridaben]
    classes: [pesticides]
  - name: pyridalyl
    cas: { 179101-81-6: sandre }
    classes: [pesticides, skin-sensitisers]
  - name: pyriproxyfène
    cas: { 95737-68-1: sandre }
    synonyms: [pyriproxyfen]
    classes: [pesticides]
  - name: resméthrine
    cas: { 10453-86-8: sandre }
    synonyms: [resmethrin]
    classes: [pesticides]
  - name: roténone
    cas: { 83-79-4: sandre }
    classes: [pesticides]
  - name: spinétorame
    cas: { 935545-74-7: sandre, 187166-40-1: ephy, 187166-15-0: ephy }
    synonyms: [spinetoram]
    classes: [pesticides]
  - name: spinosad
    cas: { 168316-95-8: sandre }
    classes: [pesticides]
  - name: spirodiclofène
    cas: { 148477-71-8: sandre }
    synonyms: [spirodiclofen]
    classes: [pesticides, skin-sensitisers]
  - name: spiromésifène
    cas: { 283594-90-1: sandre }
    synonyms: [spiromesifen]
    classes: [pesticides]
  - name: spirotétramate
    cas: { 203313-25-1: sandre }
    synonyms: [spirotetramat, Movento]
    classes: [pesticides, skin-sensitisers]
  - name: sulfoxaflor
    cas: { 946578-00-3: sandre }
    classes: [pesticides]
  - name: tébufénozide
    cas: { 112410-23-8: sandre }
    classes: [pesticides]
  - name: tébufenpyrad
    cas: { 119168-77-3: sandre }
    classes: [pesticides, skin-sensitisers]
  - name: téflubenzuron
    cas: { 83121-18-0: sandre }
    classes: [pesticides]
  - name: téfluthrine
    cas: { 79538-32-2: sandre }
    synonyms: [tefluthrin]
    classes: [pesticides]
  - name: tétradifon
    cas: { 116-29-0: sandre }
    classes: [pesticides]
  - name: tétrasul
    cas: { 2227-13-6: sandre }
    classes: [pesticides]
  - name: thiaclopride
    cas: { 111988-49-9: sandre }
    synonyms: [thiacloprid]
    classes: [pesticides]
  - name: thiaméthoxame
    cas: { 153719-23-4: sandre }
    synonyms: [thiamethoxam, Cruiser, Actara]
    classes: [pesticides]
  - name: thiocyclame
    cas: { 31895-22-4: clp }
    synonyms: [thiocyclam, hydrogénooxalate de thiocyclame]
    classes: [pesticides]
  - name: tralométhrine
    cas: { 66841-25-6: sandre }
    synonyms: [tralomethrin]
    classes: [pesticides]
  - name: triflumuron
    cas: { 64628-44-0: sandre }
    classes: [pesticides]
