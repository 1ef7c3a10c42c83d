families: [pesticides]
classes:
  - id: anticholinesterase-organophosphates
    label: organophosphorés anticholinestérasiques
    links:
      RG-34: organophosphorés anticholinestérasiques
      RA-11: organo-phosphorés anticholinestérasiques
entries:
  - name: organophosphorés
    synonyms:
      [
        pesticides organophosphorés,
        insecticides organophosphorés,
        anticholinestérasiques,
        inhibiteurs de la cholinestérase,
        organophosphates,
        produits phytosanitaires organophosphorés,
      ]
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: acéphate
    cas: { 30560-19-1: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: amidithion
    cas: { 919-76-6: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: azaméthiphos
    cas: { 35575-96-3: sandre }
    classes: [anticholinesterase-organophosphates, pesticides, skin-sensitisers]
  - name: azinphos-éthyl
    cas: { 2642-71-9: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: azinphos-méthyl
    cas: { 86-50-0: sandre }
    synonyms: [Gusathion]
    classes: [anticholinesterase-organophosphates, pesticides, skin-sensitisers]
  - name: bensulide
    cas: { 741-58-2: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: bromophos
    cas: { 2104-96-3: ephy }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: bromophos-éthyl
    cas: { 4824-78-6: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: cadusafos
    cas: { 95465-99-9: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: carbophénothion
    cas: { 786-19-6: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: chlorfenvinphos
    cas: { 470-90-6: sandre }
    synonyms: [Birlane]
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: chlorméphos
    cas: { 24934-91-6: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: chlorpyriphos-éthyl
    cas: { 2921-88-2: sandre }
    synonyms: [chlorpyrifos-ethyl, chlorpyriphos, chlorpyrifos, Dursban, Pyrinex]
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: chlorpyriphos-méthyl
    cas: { 5598-13-0: sandre }
    synonyms: [chlorpyrifos-methyl, Reldan]
    classes: [anticholinesterase-organophosphates, pesticides, skin-sensitisers]
  - name: chlorthiophos
    cas: { 60238-56-4: sandre, 21923-23-9: clp }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: coumaphos
    cas: { 56-72-4: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: crotoxyphos
    cas: { 7700-17-6: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: crufomate
    cas: { 299-86-5: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: cyanophos
    cas: { 2636-26-2: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: déméton
    cas: { 8065-48-3: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: déméton-O
    cas: { 298-03-3: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: déméton-S
    cas: { 126-75-0: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: déméton-méthyl
    cas: { 8022-00-2: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: déméton-S-méthyl
    cas: { 919-86-8: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: déméton-S-méthylsulfone
    cas: { 17040-19-6: sandre }
    synonyms: [demeton-S-methylsulphon]
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: dialiphos
    cas: { 10311-84-9: sandre }
    synonyms: [dialifos]
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: diazinon
    cas: { 333-41-5: sandre }
    synonyms: [dimpylate, Basudine]
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: dichlofenthion
    cas: { 97-17-6: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: dichlorvos
    cas: { 62-73-7: sandre }
    synonyms: [DDVP]
    classes: [anticholinesterase-organophosphates, pesticides, skin-sensitisers]
  - name: dicrotophos
    cas: { 141-66-2: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: diméfox
    cas: { 115-26-4: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: diméthoate
    cas: { 60-51-5: sandre }
    synonyms: [Rogor]
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: dioxathion
    cas: { 78-34-2: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: disulfoton
    cas: { 298-04-4: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: endothion
    cas: { 2778-04-3: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: éthion
    cas: { 563-12-2: sandre }
    synonyms: [diéthion]
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: éthoate-méthyl
    cas: { 116-01-8: clp }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: éthoprophos
    cas: { 13194-48-4: sandre }
    synonyms: [Mocap]
    classes: [anticholinesterase-organophosphates, pesticides, skin-sensitisers]
  - name: étrimfos
    cas: { 38260-54-7: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: fénamiphos
    cas: { 22224-92-6: sandre }
    synonyms: [Nemacur]
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: fenchlorphos
    cas: { 299-84-3: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: fénitrothion
    cas: { 122-14-5: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: fensulfothion
    cas: { 115-90-2: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: fenthion
    cas: { 55-38-9: sandre }
    synonyms: [Lebaycid]
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: fonofos
    cas: { 944-22-9: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: formothion
    cas: { 2540-82-1: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: fosthiazate
    cas: { 98886-44-3: sandre }
    synonyms: [Nemathorin]
    classes: [anticholinesterase-organophosphates, pesticides, skin-sensitisers]
  - name: hepténophos
    cas: { 23560-59-0: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: iodofenphos
    cas: { 18181-70-9: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: isazofos
    cas: { 42509-80-8: sandre }
    classes: [anticholinesterase-organophosphates, pesticides, skin-sensitisers]
  - name: isofenphos
    cas: { 25311-71-1: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: isoxathion
    cas: { 18854-01-8: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: malathion
    cas: { 121-75-5: sandre }
    classes: [anticholinesterase-organophosphates, pesticides, skin-sensitisers]
  - name: mécarbam
    cas: { 2595-54-2: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: ménazon
    cas: { 78-57-9: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: méphosfolan
    cas: { 950-10-7: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: méthacrifos
    cas: { 62610-77-9: sandre }
    classes: [anticholinesterase-organophosphates, pesticides, skin-sensitisers]
  - name: méthamidophos
    cas: { 10265-92-6: sandre }
    synonyms: [Tamaron]
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: méthidathion
    cas: { 950-37-8: sandre }
    synonyms: [Ultracide]
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: mévinphos
    cas: { 7786-34-7: sandre }
    synonyms: [Phosdrin]
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: monocrotophos
    cas: { 6923-22-4: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: naled
    cas: { 300-76-5: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: ométhoate
    cas: { 1113-02-6: sandre }
    synonyms: [Folimate]
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: oxydéméton-méthyl
    cas: { 301-12-2: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: parathion
    cas: { 56-38-2: sandre }
    synonyms: [parathion-éthyl]
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: parathion-méthyl
    cas: { 298-00-0: sandre }
    synonyms: [méthylparathion]
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: phenkapton
    cas: { 2275-14-1: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: phenthoate
    cas: { 2597-03-7: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: phorate
    cas: { 298-02-2: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: phosalone
    cas: { 2310-17-0: sandre }
    synonyms: [Zolone]
    classes: [anticholinesterase-organophosphates, pesticides, skin-sensitisers]
  - name: phosmet
    cas: { 732-11-6: sandre }
    synonyms: [Imidan]
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: phosphamidon
    cas: { 13171-21-6: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: phoxime
    cas: { 14816-18-3: sandre }
    synonyms: [phoxim]
    classes: [anticholinesterase-organophosphates, pesticides, skin-sensitisers]
  - name: profénofos
    cas: { 41198-08-7: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: propétamphos
    cas: { 31218-83-4: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: prothiofos
    cas: { 34643-46-4: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: prothoate
    cas: { 2275-18-5: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: pyrimiphos-éthyl
    cas: { 23505-41-1: sandre }
    synonyms: [pirimiphos-ethyl]
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: pyrimiphos-méthyl
    cas: { 29232-93-7: sandre }
    synonyms: [pirimiphos-methyl, Actellic, Pirigrain]
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: quinalphos
    cas: { 13593-03-8: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: schradane
    cas: { 152-16-9: clp }
    synonyms: [schradan, OMPA]
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: sulfotep
    cas: { 3689-24-5: labour_code }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: sulprofos
    cas: { 35400-43-2: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: téméphos
    cas: { 3383-96-8: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: pyrophosphate de tétraéthyle
    cas: { 107-49-3: sandre }
    synonyms: [TEPP, tetraethyl pyrophosphate]
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: terbufos
    cas: { 13071-79-9: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: tétrachlorvinphos
    cas: { 22248-79-9: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: thiométon
    cas: { 640-15-3: ephy }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: thionazine
    cas: { 297-97-2: sandre }
    synonyms: [thionazin]
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: triazophos
    cas: { 24017-47-8: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: trichlorfon
    cas: { 52-68-6: sandre }
    synonyms: [métrifonate]
    classes: [anticholinesterase-organophosphates, pesticides, skin-sensitisers]
  - name: trichloronate
    cas: { 327-98-0: sandre }
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: vamidothion
    cas: { 2275-23-2: sandre }
    synonyms: [Kilval]
    classes: [anticholinesterase-organophosphates, pesticides]
  - name: édifenphos
    cas: { 17109-49-8: sandre }
    classes: [anticholinesterase-organophosphates, fungicides, pesticides, skin-sensitisers]
  - name: iprobenfos
    cas: { 26087-47-8: sandre }
    classes: [anticholinesterase-organophosphates, fungicides, pesticides]
  - name: pyrazophos
    cas: { 13457-18-6: sandre }
    classes: [anticholinesterase-organophosphates, fungicides, pesticides]
  - name: tolclofos-méthyl
    cas: { 57018-04-9: sandre }
    classes: [anticholinesterase-organophosphates, fungicides, pesticides, skin-sensitisers]
  - name: triamiphos
    cas: { 1031-47-6: sandre }
    classes: [anticholinesterase-organophosphates, fungicides, pesticides]
