families: [pesticides]
classes:
  - id: fungicides
    label: fongicides
    links:
      RG-66: Fabrication, manipulation et utilisation de fungicides
      RA-45: Manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits
entries:
  - name: captane
    cas: { 133-06-2: sandre }
    synonyms: [captan, Merpan]
    classes: [fungicides, pesticides, skin-sensitisers]
    links: { RG-66: 'fungicides, notamment les phtalimide' }
  - name: folpel
    cas: { 133-07-3: sandre }
    synonyms: [folpet, Folpan]
    classes: [fungicides, pesticides, skin-sensitisers]
    links: { RG-66: 'fungicides, notamment les phtalimide' }
  - name: captafol
    cas: { 2425-06-1: sandre }
    classes: [fungicides, pesticides, skin-sensitisers]
    links: { RG-66: 'fungicides, notamment les phtalimide' }
  - name: chlorothalonil
    cas: { 1897-45-6: sandre }
    synonyms: [tétrachloroisophtalonitrile, tétrachlorophtalonitrile, Daconil]
    classes: [fungicides, pesticides, skin-sensitisers]
    links: { RG-66: tétrachlorophtalonitrile }
  - name: quintozène
    cas: { 82-68-8: sandre }
    synonyms: [PCNB]
    classes: [fungicides, pesticides, skin-sensitisers]
    links: { RG-13: dérivés nitrés et chloronitrés des hydrocarbures benzéniques }
  - name: tecnazène
    cas: { 117-18-0: sandre }
    synonyms: [TCNB]
    classes: [fungicides, pesticides, skin-sensitisers]
    links: { RG-13: dérivés nitrés et chloronitrés des hydrocarbures benzéniques }
  - name: dicloran
    cas: { 99-30-9: sandre }
    synonyms: ['2,6-dichloro-4-nitroaniline']
    classes: [fungicides, pesticides]
    links:
      RG-15: amines aromatiques
      RG-15bis: amines aromatiques
  - name: thiophanate-méthyl
    cas: { 23564-05-8: sandre }
    synonyms: [Topsin]
    classes: [fungicides, pesticides, thioureas, skin-sensitisers]
  - name: thiophanate-éthyl
    cas: { 23564-06-9: sandre }
    classes: [fungicides, pesticides, thioureas, skin-sensitisers]
  - name: fongicides SDHI
    synonyms: [SDHI, inhibiteurs de la succinate déshydrogénase]
    classes: [fungicides, pesticides]
  - name: fongicides triazoles
    synonyms: [triazoles]
    classes: [fungicides, pesticides]
  - name: strobilurines
    synonyms: [strobilurins]
    classes: [fungicides, pesticides]
  - name: bouillie bordelaise
    cas: { 8011-63-0: clp }
    synonyms: [fongicides cupriques, Bordeaux mixture]
    classes: [fungicides, pesticides]
  - name: sulfate de cuivre
    cas: { 7758-98-7: clp, 7758-99-8: clp }
    synonyms: [sulfate de cuivre pentahydraté, vitriol bleu, copper sulfate]
    classes: [fungicides, pesticides]
  - name: sulfate de cuivre tribasique
    cas: { 12527-76-3: clp }
    synonyms: [tribasic copper sulfate]
    classes: [fungicides, pesticides]
  - name: hydroxyde de cuivre
    cas: { 20427-59-2: sandre }
    synonyms: [copper hydroxide, Kocide]
    classes: [fungicides, pesticides]
  - name: oxychlorure de cuivre
    cas: { 1332-40-7: pubchem, 1332-65-6: sandre }
    synonyms: [copper oxychloride]
    classes: [fungicides, pesticides]
  - name: oxyde cuivreux
    cas: { 1317-39-1: sandre }
    synonyms: [oxyde de dicuivre, cuprous oxide, Nordox]
    classes: [fungicides, pesticides]
  - name: carbonate basique de cuivre
    cas: { 12069-69-1: clp }
    synonyms: [basic copper carbonate]
    classes: [fungicides, pesticides]
  - name: oxyquinoléate de cuivre
    cas: { 10380-28-6: sandre }
    synonyms: [oxine-copper]
    classes: [fungicides, pesticides]
  - name: soufre à usage phytosanitaire
    cas: { 7704-34-9: clp }
    synonyms:
      [
        soufre mouillable,
        soufre micronisé,
        soufre pour poudrage,
        wettable sulfur,
        Thiovit,
        Microthiol,
      ]
    classes: [fungicides, pesticides]
  - name: polysulfure de calcium
    cas: { 1344-81-6: c3po }
    synonyms: [bouillie sulfocalcique, bouillie nantaise, lime sulfur]
    classes: [fungicides, pesticides]
  - name: phosphonates de potassium
    cas: { 13977-65-6: ephy, 13492-26-7: ephy }
    synonyms: [phosphite de potassium, potassium phosphonates]
    classes: [fungicides, pesticides]
  - name: phosphonate de disodium
    cas: { 13708-85-5: sandre }
    synonyms: [disodium phosphonate]
    classes: [fungicides, pesticides]
  - name: acétate de fentine
    cas: { 900-95-8: ephy }
    synonyms: [acétate de triphénylétain, fentin acetate]
    classes: [fungicides, pesticides]
  - name: hydroxyde de fentine
    cas: { 76-87-9: ephy }
    synonyms: [hydroxyde de triphénylétain, fentin hydroxide]
    classes: [fungicides, pesticides]
  - name: acibenzolar-S-méthyl
    cas: { 135158-54-2: sandre }
    classes: [fungicides, pesticides, skin-sensitisers]
  - name: amétoctradine
    cas: { 865318-97-4: sandre }
    synonyms: [ametoctradin]
    classes: [fungicides, pesticides]
  - name: amisulbrom
    cas: { 348635-87-0: sandre }
    classes: [fungicides, pesticides]
  - name: ampropylfos
    cas: { 16606-64-7: sandre }
    classes: [fungicides, pesticides]
  - name: anilazine
    cas: { 101-05-3: sandre }
    classes: [fungicides, pesticides]
  - name: azaconazole
    cas: { 60207-31-0: sandre }
    classes: [fungicides, pesticides]
  - name: azoxystrobine
    cas: { 131860-33-8: sandre }
    synonyms: [azoxystrobin, Amistar, Ortiva]
    classes: [fungicides, pesticides]
  - name: bénalaxyl
    cas: { 71626-11-4: c3po }
    classes: [fungicides, pesticides]
  - name: bénalaxyl-M
    cas: { 98243-83-5: sandre }
    classes: [fungicides, pesticides]
  - name: bénodanil
    cas: { 15310-01-7: sandre }
    classes: [fungicides, pesticides]
  - name: bénomyl
    cas: { 17804-35-2: sandre }
    synonyms: [Benlate]
    classes: [fungicides, pesticides, skin-sensitisers]
  - name: benthiavalicarbe
    cas: { 177406-68-7: c3po, 413615-35-7: sandre }
    synonyms: [benthiavalicarb]
    classes: [fungicides, pesticides, skin-sensitisers]
  - name: benzovindiflupyr
    cas: { 1072957-71-1: sandre }
    classes: [fungicides, pesticides]
  - name: bitertanol
    cas: { 55179-31-2: sandre }
    classes: [fungicides, pesticides]
  - name: bixafène
    cas: { 581809-46-3: sandre }
    synonyms: [bixafen]
    classes: [fungicides, pesticides]
  - name: boscalid
    cas: { 188425-85-6: sandre }
    synonyms: [Cantus]
    classes: [fungicides, pesticides]
  - name: bromuconazole
    cas: { 116255-48-2: sandre }
    classes: [fungicides, pesticides]
  - name: bupirimate
    cas: { 41483-43-6: sandre }
    classes: [fungicides, pesticides, skin-sensitisers]
  - name: carbendazime
    cas: { 10605-21-7: sandre }
    synonyms: [carbendazim, Bavistine]
    classes: [fungicides, pesticides, skin-sensitisers]
  - name: carboxine
    cas: { 5234-68-4: sandre }
    synonyms: [carboxin]
    classes: [fungicides, pesticides, skin-sensitisers]
  - name: chinométhionate
    cas: { 2439-01-2: sandre }
    synonyms: [chinomethionat]
    classes: [fungicides, pesticides, skin-sensitisers]
  - name: chlozolinate
    cas: { 72391-46-9: ephy, 84332-86-5: sandre }
    classes: [fungicides, pesticides]
  - name: cyazofamide
    cas: { 120116-88-3: sandre }
    synonyms: [cyazofamid]
    classes: [fungicides, pesticides]
  - name: cyflufénamide
    cas: { 180409-60-3: sandre }
    synonyms: [cyflufenamid]
    classes: [fungicides, pesticides]
  - name: cymoxanil
    cas: { 57966-95-7: sandre }
    classes: [fungicides, pesticides, skin-sensitisers]
  - name: cyproconazole
    cas: { 94361-06-5: sandre }
    classes: [fungicides, pesticides]
  - name: cyprodinil
    cas: { 121552-61-2: sandre }
    classes: [fungicides, pesticides, skin-sensitisers]
  - name: cyprofurame
    cas: { 69581-33-5: sandre }
    synonyms: [cyprofuram]
    classes: [fungicides, pesticides]
  - name: dichlofluanide
    cas: { 1085-98-9: sandre }
    synonyms: [dichlofluanid, Euparene]
    classes: [fungicides, pesticides, skin-sensitisers]
  - name: dichlone
    cas: { 117-80-6: sandre }
    classes: [fungicides, pesticides]
  - name: dichlorophène
    cas: { 97-23-4: sandre }
    synonyms: [dichlorophen]
    classes: [fungicides, pesticides]
  - name: diclobutrazol
    cas: { 75736-33-3: sandre }
    synonyms: [diclobutrazole]
    classes: [fungicides, pesticides]
  - name: diéthofencarbe
    cas: { 87130-20-9: sandre }
    synonyms: [diethofencarb]
    classes: [fungicides, pesticides]
  - name: difénoconazole
    cas: { 119446-68-3: sandre }
    classes: [fungicides, pesticides]
  - name: diméthomorphe
    cas: { 110488-70-5: sandre }
    synonyms: [dimethomorph]
    classes: [fungicides, pesticides]
  - name: dimoxystrobine
    cas: { 149961-52-4: sandre }
    synonyms: [dimoxystrobin]
    classes: [fungicides, pesticides]
  - name: diniconazole
    cas: { 76714-88-0: sandre }
    classes: [fungicides, pesticides]
  - name: ditalimfos
    cas: { 5131-24-8: sandre }
    classes: [fungicides, pesticides, skin-sensitisers]
  - name: dithianon
    cas: { 3347-22-6: sandre }
    synonyms: [Delan]
    classes: [fungicides, pesticides]
  - name: dodémorphe
    cas: { 1593-77-7: sandre }
    synonyms: [dodemorph]
    classes: [fungicides, pesticides, skin-sensitisers]
  - name: acétate de dodémorphe
    cas: { 31717-87-0: c3po }
    synonyms: [dodemorph acetate]
    classes: [fungicides, pesticides, skin-sensitisers]
  - name: dodine
    cas: { 2439-10-3: sandre }
    synonyms: [doguadine]
    classes: [fungicides, pesticides]
  - name: drazoxolon
    cas: { 5707-69-7: sandre }
    classes: [fungicides, pesticides]
  - name: époxiconazole
    cas: { 133855-98-8: sandre, 135319-73-2: ephy, 106325-08-0: ephy }
    classes: [fungicides, pesticides]
  - name: éthirimol
    cas: { 23947-60-6: sandre }
    classes: [fungicides, pesticides]
  - name: étridiazole
    cas: { 2593-15-9: sandre }
    classes: [fungicides, pesticides, skin-sensitisers]
  - name: famoxadone
    cas: { 131807-57-3: sandre }
    classes: [fungicides, pesticides]
  - name: fénamidone
    cas: { 161326-34-7: sandre }
    classes: [fungicides, pesticides]
  - name: fénaminosulf
    cas: { 140-56-7: clp }
    classes: [fungicides, pesticides]
  - name: fénarimol
    cas: { 60168-88-9: sandre }
    classes: [fungicides, pesticides]
  - name: fenbuconazole
    cas: { 114369-43-6: sandre }
    classes: [fungicides, pesticides]
  - name: fenfurame
    cas: { 24691-80-3: sandre }
    synonyms: [fenfuram]
    classes: [fungicides, pesticides]
  - name: fenhexamide
    cas: { 126833-17-8: sandre }
    synonyms: [fenhexamid, Teldor]
    classes: [fungicides, pesticides]
  - name: fenpiclonil
    cas: { 74738-17-3: sandre }
    classes: [fungicides, pesticides]
  - name: fenpicoxamide
    cas: { 517875-34-2: sandre }
    classes: [fungicides, pesticides]
  - name: fenpropidine
    cas: { 67306-00-7: sandre }
    synonyms: [fenpropidin]
    classes: [fungicides, pesticides, skin-sensitisers]
  - name: fenpropimorphe
    cas: { 67564-91-4: sandre }
    synonyms: [fenpropimorph, Corbel]
    classes: [fungicides, pesticides]
  - name: fenpyrazamine
    cas: { 473798-59-3: sandre }
    classes: [fungicides, pesticides]
  - name: fluazinam
    cas: { 79622-59-6: sandre }
    classes: [fungicides, pesticides, skin-sensitisers]
  - name: fludioxonil
    cas: { 131341-86-1: sandre }
    classes: [fungicides, pesticides]
  - name: fluopicolide
    cas: { 239110-15-7: sandre }
    classes: [fungicides, pesticides]
  - name: fluopyram
    cas: { 658066-35-4: sandre }
    classes: [fungicides, pesticides]
  - name: fluoxastrobine
    cas: { 361377-29-9: sandre }
    synonyms: [fluoxastrobin]
    classes: [fungicides, pesticides]
  - name: fluquinconazole
    cas: { 136426-54-5: sandre }
    classes: [fungicides, pesticides]
  - name: flusilazole
    cas: { 85509-19-9: sandre }
    classes: [fungicides, pesticides]
  - name: flutianil
    cas: { 958647-10-4: sandre }
    classes: [fungicides, pesticides]
  - name: flutolanil
    cas: { 66332-96-5: sandre }
    classes: [fungicides, pesticides]
  - name: flutriafol
    cas: { 76674-21-0: sandre }
    classes: [fungicides, pesticides]
  - name: fluxapyroxade
    cas: { 907204-31-3: sandre }
    synonyms: [fluxapyroxad]
    classes: [fungicides, pesticides]
  - name: fosétyl
    cas: { 15845-66-6: sandre }
    classes: [fungicides, pesticides]
  - name: fosétyl-aluminium
    cas: { 39148-24-8: sandre }
    synonyms: [fosétyl-Al, Aliette]
    classes: [fungicides, pesticides]
  - name: fubéridazole
    cas: { 3878-19-1: sandre }
    classes: [fungicides, pesticides, skin-sensitisers]
  - name: furalaxyl
    cas: { 57646-30-7: sandre }
    classes: [fungicides, pesticides]
  - name: furmécyclox
    cas: { 60568-05-0: sandre }
    classes: [fungicides, pesticides]
  - name: guazatine
    cas: { 108173-90-6: clp, 115044-19-4: c3po }
    synonyms: [triacétate de guazatine]
    classes: [fungicides, pesticides]
  - name: hexaconazole
    cas: { 79983-71-4: sandre }
    classes: [fungicides, pesticides, skin-sensitisers]
  - name: 8-hydroxyquinoléine
    cas: { 148-24-3: c3po }
    synonyms: [oxyquinoléine, 8-hydroxyquinoline]
    classes: [fungicides, pesticides, skin-sensitisers]
  - name: hymexazol
    cas: { 10004-44-1: sandre }
    classes: [fungicides, pesticides, skin-sensitisers]
  - name: imazalil
    cas: { 35554-44-0: sandre }
    synonyms: [énilconazole]
    classes: [fungicides, pesticides]
  - name: ipconazole
    cas: { 125225-28-7: sandre }
    classes: [fungicides, pesticides]
  - name: iprodione
    cas: { 36734-19-7: sandre }
    synonyms: [Rovral]
    classes: [fungicides, pesticides]
  - name: iprovalicarbe
    cas: { 140923-17-7: sandre }
    synonyms: [iprovalicarb]
    classes: [fungicides, pesticides]
  - name: isofétamide
    cas: { 875915-78-9: sandre }
    synonyms: [isofetamid]
    classes: [fungicides, pesticides]
  - name: isopyrazam
    cas: { 881685-58-1: sandre, 683777-13-1: ephy, 683777-14-2: ephy }
    classes: [fungicides, pesticides, skin-sensitisers]
  - name: krésoxim-méthyl
    cas: { 143390-89-0: sandre }
    classes: [fungicides, pesticides]
  - name: mandestrobine
    cas: { 173662-97-0: sandre }
    classes: [fungicides, pesticides]
  - name: mandipropamide
    cas: { 374726-62-2: sandre }
    synonyms: [mandipropamid]
    classes: [fungicides, pesticides]
  - name: méfentrifluconazole
    cas: { 1417782-03-6: sandre }
    classes: [fungicides, pesticides, skin-sensitisers]
  - name: mépanipyrime
    cas: { 110235-47-7: sandre }
    synonyms: [mepanipyrim]
    classes: [fungicides, pesticides]
  - name: mépronil
    cas: { 55814-41-0: sandre }
    classes: [fungicides, pesticides]
  - name: métalaxyl
    cas: { 57837-19-1: c3po }
    classes: [fungicides, pesticides, skin-sensitisers]
  - name: métalaxyl-M
    cas: { 70630-17-0: sandre }
    synonyms: [méfénoxam]
    classes: [fungicides, pesticides]
  - name: metconazole
    cas: { 125116-23-6: sandre }
    classes: [fungicides, pesticides]
  - name: méthfuroxame
    cas: { 28730-17-8: sandre }
    synonyms: [methfuroxam]
    classes: [fungicides, pesticides]
  - name: métrafénone
    cas: { 220899-03-6: sandre }
    classes: [fungicides, pesticides]
  - name: metsulfovax
    cas: { 21452-18-6: ephy }
    classes: [fungicides, pesticides]
  - name: myclobutanil
    cas: { 88671-89-0: sandre }
    synonyms: [Systhane]
    classes: [fungicides, pesticides]
  - name: nitrothal-isopropyl
    cas: { 10552-74-6: sandre }
    classes: [fungicides, pesticides]
  - name: nuarimol
    cas: { 63284-71-9: sandre }
    classes: [fungicides, pesticides]
  - name: ofurace
    cas: { 58810-48-3: sandre }
    classes: [fungicides, pesticides]
  - name: oxadixyl
    cas: { 77732-09-3: sandre }
    classes: [fungicides, pesticides]
  - name: oxathiapiproline
    cas: { 1003318-67-9: sandre }
    synonyms: [oxathiapiprolin]
    classes: [fungicides, pesticides]
  - name: oxycarboxine
    cas: { 5259-88-1: sandre }
    synonyms: [oxycarboxin]
    classes: [fungicides, pesticides]
  - name: penconazole
    cas: { 66246-88-6: sandre }
    classes: [fungicides, pesticides]
  - name: pencycuron
    cas: { 66063-05-6: sandre }
    classes: [fungicides, pesticides]
  - name: penflufène
    cas: { 494793-67-8: sandre }
    synonyms: [penflufen]
    classes: [fungicides, pesticides]
  - name: penthiopyrade
    cas: { 183675-82-3: sandre }
    synonyms: [penthiopyrad]
    classes: [fungicides, pesticides]
  - name: picoxystrobine
    cas: { 117428-22-5: sandre }
    synonyms: [picoxystrobin]
    classes: [fungicides, pesticides]
  - name: prochloraze
    cas: { 67747-09-5: sandre, 75747-77-2: c3po }
    synonyms: [prochloraz, Sportak]
    classes: [fungicides, pesticides]
  - name: procymidone
    cas: { 32809-16-8: sandre }
    synonyms: [Sumisclex]
    classes: [fungicides, pesticides]
  - name: propamocarbe
    cas: { 24579-73-5: sandre }
    synonyms: [propamocarb]
    classes: [fungicides, pesticides]
  - name: chlorhydrate de propamocarbe
    cas: { 25606-41-1: sandre }
    synonyms: [propamocarb hydrochloride]
    classes: [fungicides, pesticides]
  - name: propiconazole
    cas: { 60207-90-1: sandre }
    classes: [fungicides, pesticides, skin-sensitisers]
  - name: proquinazide
    cas: { 189278-12-4: sandre }
    synonyms: [proquinazid]
    classes: [fungicides, pesticides]
  - name: prothiocarbe
    cas: { 19622-19-6: ephy }
    synonyms: [prothiocarb]
    classes: [fungicides, pesticides]
  - name: prothioconazole
    cas: { 178928-70-6: sandre }
    classes: [fungicides, pesticides]
  - name: pyracarbolide
    cas: { 24691-76-7: sandre }
    synonyms: [pyracarbolid]
    classes: [fungicides, pesticides]
  - name: pyraclostrobine
    cas: { 175013-18-0: sandre }
    synonyms: [pyraclostrobin]
    classes: [fungicides, pesticides]
  - name: pyrifénox
    cas: { 88283-41-4: sandre }
    classes: [fungicides, pesticides]
  - name: pyriméthanil
    cas: { 53112-28-0: sandre }
    classes: [fungicides, pesticides]
  - name: pyriofénone
    cas: { 688046-61-9: sandre }
    classes: [fungicides, pesticides]
  - name: quinoxyfène
    cas: { 124495-18-7: sandre }
    synonyms: [quinoxyfen]
    classes: [fungicides, pesticides, skin-sensitisers]
  - name: sédaxane
    cas: { 874967-67-6: sandre }
    classes: [fungicides, pesticides]
  - name: silthiofame
    cas: { 175217-20-6: sandre }
    synonyms: [silthiofam]
    classes: [fungicides, pesticides]
  - name: spiroxamine
    cas: { 118134-30-8: sandre }
    classes: [fungicides, pesticides, skin-sensitisers]
  - name: tébuconazole
    cas: { 107534-96-3: sandre }
    synonyms: [Folicur]
    classes: [fungicides, pesticides]
  - name: tétraconazole
    cas: { 112281-77-3: sandre }
    classes: [fungicides, pesticides]
  - name: thiabendazole
    cas: { 148-79-8: sandre }
    classes: [fungicides, pesticides]
  - name: tolylfluanide
    cas: { 731-27-1: sandre }
    synonyms: [tolylfluanid]
    classes: [fungicides, pesticides, skin-sensitisers]
  - name: triadiméfone
    cas: { 43121-43-3: sandre }
    synonyms: [triadimefon, Bayleton]
    classes: [fungicides, pesticides, skin-sensitisers]
  - name: triadiménol
    cas: { 55219-65-3: sandre }
    classes: [fungicides, pesticides]
  - name: triazoxide
    cas: { 72459-58-6: sandre }
    classes: [fungicides, pesticides]
  - name: tricyclazole
    cas: { 41814-78-2: sandre }
    classes: [fungicides, pesticides]
  - name: tridémorphe
    cas: { 81412-43-3: sandre, 24602-86-6: clp }
    synonyms: [tridemorph]
    classes: [fungicides, pesticides]
  - name: trifloxystrobine
    cas: { 141517-21-7: sandre }
    synonyms: [trifloxystrobin]
    classes: [fungicides, pesticides, skin-sensitisers]
  - name: triflumizole
    cas: { 99387-89-0: sandre, 68694-11-1: clp }
    classes: [fungicides, pesticides, skin-sensitisers]
  - name: triforine
    cas: { 26644-46-2: sandre }
    classes: [fungicides, pesticides]
  - name: triticonazole
    cas: { 131983-72-7: sandre, 138182-18-0: clp }
    classes: [fungicides, pesticides]
  - name: valifénalate
    cas: { 283159-90-0: sandre }
    classes: [fungicides, pesticides]
  - name: vinclozoline
    cas: { 50471-44-8: sandre }
    synonyms: [vinclozolin, Ronilan]
    classes: [fungicides, pesticides, skin-sensitisers]
  - name: zoxamide
    cas: { 156052-68-5: sandre }
    classes: [fungicides, pesticides, skin-sensitisers]
